import { isVideoLink } from '@coached/domain/media/video';
import { compact, uniq } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { useAttempt } from '../../ui/use-attempt.ts';
import { usePlan } from './use-plan.ts';

/** Keeps the videos of the current program and the routines. Coming workouts get the room first. */
export function KeepVideos(): ReactNode {
  const { media } = useClient();
  const attempt = useAttempt();
  const { scope, today } = usePerson();
  const exercises = useExercises(scope);
  const { workouts, enrollments } = usePlan();
  const isOffline = useSelected((client) => client.status().contact === 'offline');
  const currentIds = enrollments
    .filter(({ standing }) => standing === 'active')
    .map(({ id }) => id);
  const wanted = [
    ...workouts.filter(({ date }) => date >= today),
    ...workouts.filter(({ enrollmentId }) => currentIds.includes(enrollmentId)),
    ...useRows(scope, 'routines'),
  ];
  const ids = uniq(wanted.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)));
  // One string, so that the effect runs only when the list differs.
  const keys = compact(ids.map((id) => exercises.get(id)?.videoKey))
    .filter((key) => !isVideoLink(key))
    .join('\n');

  useEffect(() => {
    if (!isOffline) attempt(media.keepOffline(compact(keys.split('\n'))));
  }, [attempt, isOffline, keys, media]);
  return null;
}
