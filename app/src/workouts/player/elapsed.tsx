import { type Instant, SECOND_MS, secondsBetween } from '@coached/domain/time/instant';
import { formatClock } from '@coached/domain/units/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../../strings/facts.ts';
import { useClock } from '../../time/use-clock.ts';
import { Caption } from '../../ui/text.tsx';

export function Elapsed({ since }: { since: Instant }): ReactNode {
  const { t } = useTranslation();
  const seconds = useClock(SECOND_MS, (now) => Math.max(0, secondsBetween(since, now)));
  return <Caption figures>{facts(formatClock(seconds), t('workouts.player.savedHere'))}</Caption>;
}
