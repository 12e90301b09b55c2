import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import { timeSet } from '@coached/domain/workouts/running/countdown';
import type { SetLine } from '@coached/domain/workouts/running/lines';
import { toggleSet } from '@coached/domain/workouts/running/tick';
import { setFields } from '@coached/domain/workouts/set';
import { impactAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { useTargetText } from '../../programs/use-prescription-text.ts';
import { announce } from '../../ui/announce';
import { IconButton } from '../../ui/button.tsx';
import { Box, Touchable } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useSetText } from '../use-set-text.ts';
import { RpeCell } from './rpe-cell.tsx';
import { SetInput } from './set-input.tsx';
import { SetMark } from './set-mark.tsx';
import { SetObstacle } from './set-obstacle.tsx';
import { useSetStyles } from './set-styles.ts';
import { useChange } from './use-workout.ts';

export interface Columns {
  itemId: string;
  exercise: ExerciseKind;
  hasRpe: boolean;
  hasTimer: boolean;
  /** The sets are not all prescribed alike, so each shows its own target. */
  hasTargets: boolean;
}

export const SetRow = memo(function SetRow({
  line,
  itemId,
  exercise,
  ...columns
}: Columns & { line: SetLine }): ReactNode {
  const { t } = useTranslation();
  const styles = useSetStyles();
  const { chime } = usePlatform();
  const change = useChange();
  const setText = useSetText();
  const targetText = useTargetText();
  const [wasRefused, setRefused] = useState(false);
  const { set, series, number, last, obstacle } = line;
  const isDone = set.doneAt !== null;
  // A field that is empty or half typed is no fault until the lifter says that the set is done.
  const shown = wasRefused || isDone || obstacle?.kind === 'unreadable' ? obstacle : undefined;

  const wasBest = useRef(line.isBest);
  useEffect(() => {
    if (line.isBest && !wasBest.current) announce(t('workouts.player.newBest'));
    wasBest.current = line.isBest;
  }, [line.isBest, t]);

  function act(action: typeof toggleSet): void {
    Keyboard.dismiss();
    void impactAsync();
    chime.ready();
    // Judged on what is stored, which may be a keystroke ahead of what this row has drawn.
    change((workout, now) => {
      const changed = action(workout, set.id, now);
      setRefused(changed === workout);
      return changed;
    });
  }

  return (
    <Stack
      role="group"
      aria-label={t(`workouts.setNames.${series}`, { number })}
      gap={4}
      style={[styles.row, isDone && styles.doneRow]}
    >
      <Row gap={4}>
        <SetMark itemId={itemId} setId={set.id} kind={set.kind} number={number} />
        <Stack gap={0} grow>
          <Caption figures>{last ? setText(last, exercise, 'bare') : t('app.none')}</Caption>
          {series === 'working' && (columns.hasTargets || set.target.amrap) && (
            <Text variant="tag" color="accent" figures>
              {targetText(set.target)}
            </Text>
          )}
        </Stack>
        {line.isBest && (
          <Box
            accessible
            role="img"
            aria-label={t('workouts.player.newBest')}
            style={styles.trophy}
          >
            <Icon glyph={Trophy} color="gold" size={14} />
          </Box>
        )}
        {columns.hasTimer && !isDone && (
          <IconButton
            label={t('workouts.player.startTimer')}
            kind="plain"
            icon={Play}
            onPress={() => act(timeSet)}
          />
        )}
        {setFields(exercise).map((field) => (
          <SetInput
            key={field}
            set={set}
            field={field}
            exercise={exercise}
            invalid={shown?.field === field}
          />
        ))}
        {columns.hasRpe && <RpeCell set={set} />}
        <Touchable
          role="checkbox"
          aria-label={t('app.done')}
          aria-checked={isDone}
          onPress={() => act(toggleSet)}
          style={[styles.square, isDone ? styles.ticked : styles.filled]}
        >
          <Icon glyph={Check} color={isDone ? 'onAccent' : 'muted'} size={22} />
        </Touchable>
      </Row>
      {shown && <SetObstacle set={set} obstacle={shown} />}
    </Stack>
  );
});
