import { type DashboardClient, getDashboard } from '@coached/domain/dashboard/routes';
import { changesRows } from '@coached/domain/sync/live';
import { useTranslation } from 'react-i18next';
import { type Answer, useAnswer } from '../sync/use-answer.ts';
import { useDates } from '../time/use-dates.ts';

export function useClients(): Answer<{ clients: DashboardClient[] }> {
  return useAnswer(getDashboard, {}, { live: changesRows, remember: true });
}

export interface ClientWords {
  program: string;
  week: string | undefined;
  adherence: string;
  lastWorkout: string;
}

export function useClientWords(): (client: DashboardClient) => ClientWords {
  const { t } = useTranslation();
  const dates = useDates();
  return ({ plan, today, adherencePercent: percent, lastWorkoutDate }) => ({
    program: plan?.title ?? t('programs.noPlan'),
    week:
      plan?.title &&
      (plan.startDate > today
        ? t('programs.standings.upcoming', { date: dates.day(plan.startDate, 'short') })
        : t('programs.weekOf', plan)),
    adherence: percent === null ? t('app.none') : t('dashboard.percent', { percent }),
    lastWorkout: lastWorkoutDate ? dates.ago(lastWorkoutDate, today) : t('app.none'),
  });
}
