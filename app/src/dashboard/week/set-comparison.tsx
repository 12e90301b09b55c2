import { workoutTopic } from '@coached/domain/chat/topic';
import type { ComparedExercise, ComparedSet } from '@coached/domain/dashboard/comparison';
import type { LoggedExercise, WorkoutLog } from '@coached/domain/workouts/log';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { TopicButton } from '../../chat/topic-dialog.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { useTargetText } from '../../programs/use-prescription-text.ts';
import { facts } from '../../strings/facts.ts';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { useSetText } from '../../workouts/use-set-text.ts';

const styles = StyleSheet.create({
  number: { width: 20 },
  comment: { marginTop: -8, marginRight: -10 },
});

/** With no column of reps to stand in, a bare "5" needs its word. */
function useAskedText(): (target: NonNullable<ComparedSet['target']>) => string {
  const { t } = useTranslation();
  const targetText = useTargetText();
  return ({ targetReps, maxReps, amrap, ...rest }) => {
    const amount = targetText({ targetReps, maxReps, amrap });
    return facts(
      amount && t('dashboard.week.reps', { amount, count: amount === '1' ? 1 : 0 }),
      targetText(rest),
    );
  };
}

function SetLine({
  set: { number, target, done, isShort },
  logged,
}: {
  set: ComparedSet;
  logged: LoggedExercise | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const targetText = useAskedText();
  const setText = useSetText();
  const made =
    done && logged
      ? facts(
          setText(done, logged),
          done.rpe !== undefined && t('programs.atRpe', { amount: amounts.bare(done.rpe, 'reps') }),
        )
      : t('app.none');
  return (
    <Row>
      <Caption figures style={styles.number}>
        {number}
      </Caption>
      <Text color="muted" figures grow>
        {(target && targetText(target)) || t('app.none')}
      </Text>
      <Row gap={4} grow>
        <Text color={isShort ? 'red' : 'text'} figures>
          {made}
        </Text>
        {isShort && (
          <Box accessible role="img" aria-label={t('dashboard.week.short')}>
            <Icon glyph={ArrowDown} color="red" size={14} />
          </Box>
        )}
      </Row>
    </Row>
  );
}

/** One exercise's working sets, as planned and as done. */
export function SetComparison({
  exercise: { planned, logged, sets },
  log,
}: {
  exercise: ComparedExercise;
  log: WorkoutLog;
}): ReactNode {
  const { t } = useTranslation();
  const asked = useExercises(usePerson().scope).get(planned?.exerciseId ?? '');
  const isSwapped = asked && logged && asked.id !== logged.exerciseId;
  return (
    <Stack gap={2}>
      <Row>
        <Text variant="label" grow>
          {logged?.name ?? asked?.name}
        </Text>
        {logged && (
          <Box style={styles.comment}>
            <TopicButton topic={workoutTopic(log, logged)} />
          </Box>
        )}
      </Row>
      {isSwapped && <Caption>{t('dashboard.week.insteadOf', { name: asked.name })}</Caption>}
      <Row>
        <Box style={styles.number} />
        <Caption grow>{t('dashboard.week.planned')}</Caption>
        <Caption grow>{t('dashboard.week.done')}</Caption>
      </Row>
      {sets.map((set) => (
        <SetLine key={set.number} set={set} logged={logged} />
      ))}
      {Boolean(logged?.note) && (
        <Row>
          <Icon glyph={MessageCircle} color="muted" size={16} />
          <Text>{logged?.note}</Text>
        </Row>
      )}
    </Stack>
  );
}
