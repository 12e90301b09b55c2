import type { Exercise } from '@coached/domain/exercises/exercise';
import { MAX_LINE_LENGTH, prescribe, readLine } from '@coached/domain/programs/notation/lines';
import { message } from '@coached/domain/strings/message';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnSearch } from '../../../exercises/use-own-exercises.ts';
import { useClient } from '../../../sync/use-client.ts';
import { Touchable } from '../../../ui/elements';
import { FieldError } from '../../../ui/field.tsx';
import { Input } from '../../../ui/input.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { Caption, Text } from '../../../ui/text.tsx';
import { makeStyles, RADIUS, TARGET } from '../../../ui/theme.ts';
import { useAttempt } from '../../../ui/use-attempt.ts';
import { useAmounts } from '../../../units/use-amounts.ts';
import type { ChangeItems } from '../builder.ts';

const MOST_MATCHES = 5;

const useStyles = makeStyles((colors) => ({
  match: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  marked: { backgroundColor: colors.accentSoft },
}));

/** Adds an exercise from one typed line, such as "rdl 3x8". The arrow keys choose among the matches. */
export function AddBox({
  autoFocus,
  changeItems,
}: {
  autoFocus?: boolean;
  changeItems: ChangeItems;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { newId } = useClient();
  const attempt = useAttempt();
  const search = useOwnSearch();
  const { system } = useAmounts();
  const [{ written, marked, wasTried }, setState] = useState({
    written: '',
    marked: 0,
    wasTried: false,
  });
  const line = readLine(written, system);
  const matches = search(line.name).slice(0, MOST_MATCHES);

  function add(exercise: Exercise | undefined): void {
    const item = exercise && line.typed && prescribe(newId(), exercise, line.typed);
    setState(
      item
        ? { written: '', marked: 0, wasTried: false }
        : { written, marked, wasTried: written !== '' },
    );
    if (item)
      attempt(
        changeItems((items) => [...items, { ...item, ...(line.group && { group: line.group }) }]),
      );
  }

  function onKey(key: string): void {
    const step = { ArrowUp: -1, ArrowDown: 1 }[key];
    if (step) setState({ written, wasTried, marked: clamp(marked + step, 0, matches.length - 1) });
  }

  return (
    <Stack gap={2}>
      <Input
        label={t('exercises.add')}
        placeholder={t('programs.editor.addPlaceholder')}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LINE_LENGTH}
        blurOnSubmit={false}
        value={written}
        onChangeText={(typed) => setState({ written: typed, marked: 0, wasTried: false })}
        onKeyPress={({ nativeEvent }) => onKey(nativeEvent.key)}
        onSubmitEditing={() => add(matches[marked])}
      />
      <FieldError
        error={
          wasTried
            ? (line.error ?? message('programs.notation.noExercise', { name: line.name }))
            : undefined
        }
      />
      {matches.map((exercise, index) => (
        <Touchable
          key={exercise.id}
          role="button"
          aria-current={index === marked}
          style={[styles.match, index === marked && styles.marked]}
          onPress={() => add(exercise)}
        >
          <Text>{exercise.name}</Text>
        </Touchable>
      ))}
      {autoFocus && matches.length === 0 && <Caption>{t('programs.editor.addHint')}</Caption>}
    </Stack>
  );
}
