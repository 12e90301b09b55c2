import { workoutTopic } from '@coached/domain/chat/topic';
import { secondsBetween } from '@coached/domain/time/instant';
import { setCount, volumeKg, type WorkoutLog } from '@coached/domain/workouts/log';
import { setsPerMuscle } from '@coached/domain/workouts/muscles';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { LogAchievements } from '../../achievements/log-achievements.tsx';
import { Discussion } from '../../chat/discussion.tsx';
import { TopicButton } from '../../chat/topic-dialog.tsx';
import { Recordings } from '../../devices/recordings.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { useGo } from '../../navigation/use-go.ts';
import { useBlockTags } from '../../programs/use-block-tags.ts';
import { facts } from '../../strings/facts.ts';
import { Card } from '../../ui/card.tsx';
import { Box } from '../../ui/elements';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Stats } from '../../ui/stats.tsx';
import { useFirstScreen, useHasPainted } from '../../ui/use-first-screen.ts';
import { useAmounts } from '../../units/use-amounts.ts';
import { MuscleBars } from '../muscles/muscle-bars.tsx';
import { UpdateOffer } from '../routines/update-offer.tsx';
import { Feedback } from './feedback.tsx';
import { LoggedSets } from './logged-sets.tsx';

const styles = StyleSheet.create({
  title: { paddingRight: 4 },
  sets: { paddingHorizontal: 16, paddingBottom: 16 },
});

interface Props {
  log: WorkoutLog;
  /** The workout has just been finished. */
  isFresh?: boolean;
}

export function LogDetails({ log, isFresh }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const amounts = useAmounts();
  const { scope, clientId, isViewer } = usePerson();
  // Someone who looks back at their own log has come for its sets.
  const leadsWithSets = isViewer && !isFresh;
  const feedback = <Feedback key={log.id} log={log} />;
  const tags = useBlockTags(log.exercises);
  const { distanceMeters, kcal } = log.origin ?? {};
  const volume = volumeKg(log);
  const muscles = setsPerMuscle([log], useExercises(scope));
  return (
    <>
      <Stats
        stats={compact([
          {
            label: t('workouts.duration'),
            value: amounts.minutes(secondsBetween(log.startedAt, log.endedAt)),
          },
          volume > 0 && { label: t('workouts.volume'), value: amounts.full(volume, 'weight', 0) },
          log.exercises.length > 0 && {
            label: t('workouts.sets'),
            value: amounts.bare(setCount(log), 'sets'),
          },
          distanceMeters !== undefined && {
            label: t('devices.distance'),
            value: amounts.full(distanceMeters, 'distance'),
          },
          kcal !== undefined && {
            label: t('devices.energy'),
            value: amounts.full(kcal, 'energy', 0),
          },
        ])}
      />
      <LogAchievements log={log} />
      <Recordings log={log} />
      {isFresh && <UpdateOffer log={log} />}
      {!leadsWithSets && feedback}
      {useFirstScreen(log.exercises, 2).map((exercise) => (
        <Card key={exercise.id} flush role="group" aria-label={exercise.name}>
          <Row gap={0} style={styles.title}>
            <Stack grow>
              <ListRow
                title={exercise.name}
                detail={
                  facts(
                    tags.get(exercise.id)?.label,
                    exercise.perSide && t('workouts.terms.perSide.name'),
                  ) || undefined
                }
                onPress={() => go.to('Exercise', { exerciseId: exercise.exerciseId, clientId })}
              />
            </Stack>
            <TopicButton topic={workoutTopic(log, exercise)} />
          </Row>
          <Box style={styles.sets}>
            <LoggedSets exercise={exercise} />
          </Box>
        </Card>
      ))}
      {useHasPainted() && (
        <>
          {leadsWithSets && feedback}
          {muscles.length > 0 && <MuscleBars muscles={muscles} />}
          <Discussion topic={workoutTopic(log)} />
        </>
      )}
    </>
  );
}
