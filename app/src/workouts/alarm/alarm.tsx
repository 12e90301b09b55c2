import { msBetween, SECOND_MS } from '@coached/domain/time/instant';
import { secondsLeft } from '@coached/domain/workouts/running/countdown';
import { notificationAsync } from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/platform.ts';
import { facts } from '../../strings/facts.ts';
import { announce } from '../../ui/announce';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useWorkout } from '../player/use-workout.ts';

/** One id for every countdown, so that each replaces the last. */
const ID = 'countdown';
/** A timer that fires later than this was asleep, and the notification has done its job. */
const LATE_MS = 2 * SECOND_MS;

/** Marks the end of a rest or a timed set, whichever screen is open. */
export function Alarm(): ReactNode {
  const { t } = useTranslation();
  const { chime, clock, notifications } = usePlatform();
  const attempt = useAttempt();
  const countdown = useWorkout((workout) => workout.countdown);

  useEffect(() => {
    if (!countdown || countdown.pausedAt || countdown.endsAt <= clock()) return undefined;
    const { phase, endsAt } = countdown;
    const words = {
      title: t(`workouts.player.countdown.over.${phase}`),
      body: t(`workouts.player.countdown.overHint.${phase}`),
    };
    const label = t(`workouts.player.countdown.${phase}`);
    announce(
      t('workouts.player.countdown.begun', { label, count: secondsLeft(countdown, clock()) }),
    );
    const timer = setTimeout(
      () => {
        if (msBetween(endsAt, clock()) >= LATE_MS) return;
        announce(facts(words.title, words.body));
        attempt(Promise.all([chime.play(), notificationAsync()]));
      },
      msBetween(clock(), endsAt),
    );
    if (notifications)
      attempt(
        notifications.schedule({ ...words, id: ID, at: endsAt, data: { kind: 'rest', id: ID } }),
      );
    return () => {
      clearTimeout(timer);
      if (notifications) attempt(notifications.cancel(ID));
    };
  }, [attempt, chime, clock, countdown, notifications, t]);

  return null;
}
