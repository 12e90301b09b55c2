import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import type { RunningSet } from '@coached/domain/workouts/running';
import { setProblem, toggleSet } from '@coached/domain/workouts/running-sets';
import { type LoggedSet, setFields } from '@coached/domain/workouts/set';
import { impactAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useViewer } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { FieldError } from '../../ui/field.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { makeStyles, RADIUS, TARGET } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useSetText } from '../use-set-text.ts';
import { SET_INPUT_WIDTH, SetInput, useFieldHeading } from './set-input.tsx';
import { useChange } from './use-change.ts';

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: 16, paddingVertical: 4 },
  done: { backgroundColor: colors.accentSoft },
  number: { minWidth: 28 },
  heading: { width: SET_INPUT_WIDTH },
  headings: { paddingRight: 16 + 8 + TARGET },
  tick: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.accent },
}));

export function SetHeadings({ exercise }: { exercise: ExerciseKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const headingOf = useFieldHeading();
  return (
    <Row aria-hidden style={[styles.row, styles.headings]}>
      <Caption style={styles.number}>{t('workouts.set')}</Caption>
      <Caption grow>{t('workouts.lastTime')}</Caption>
      {setFields(exercise).map((field) => (
        <Caption key={field} centered style={styles.heading}>
          {headingOf(field, exercise)}
        </Caption>
      ))}
    </Row>
  );
}

interface Props {
  set: RunningSet;
  number: number;
  last: LoggedSet | undefined;
  exercise: ExerciseKind;
}

export function SetRow({ set, number, last, exercise }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useClient();
  const change = useChange();
  const setText = useSetText();
  const { units } = useViewer();
  const [wasTapped, setTapped] = useState(false);
  const isDone = set.doneAt !== null;
  const problem = setProblem(set, exercise, units);
  // An empty field is no fault until the lifter says that the set is done.
  const shown =
    problem && (wasTapped || isDone || problem.field in set.unreadable) ? problem : undefined;

  function tick(): void {
    setTapped(true);
    Keyboard.dismiss();
    void impactAsync();
    change((workout) => toggleSet(workout, set.id, client.now()));
  }

  return (
    <Stack
      role="group"
      aria-label={t('workouts.setNumber', { number })}
      gap={4}
      style={[styles.row, isDone && styles.done]}
    >
      <Row>
        <Text variant="label" figures style={styles.number}>
          {number}
        </Text>
        <Caption grow figures>
          {last ? setText(last, exercise, 'bare') : t('app.none')}
        </Caption>
        {setFields(exercise).map((field) => (
          <SetInput key={field} set={set} field={field} invalid={shown?.field === field} />
        ))}
        <Touchable
          role="checkbox"
          aria-label={t('app.done')}
          aria-checked={isDone}
          onPress={tick}
          style={[styles.tick, isDone && styles.ticked]}
        >
          <Icon glyph={Check} color={isDone ? 'onAccent' : 'muted'} size={22} />
        </Touchable>
      </Row>
      <FieldError error={shown?.message} />
    </Stack>
  );
}
