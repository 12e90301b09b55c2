import {
  type Dashboard,
  type DashboardClient,
  getDashboard,
} from '@coached/domain/dashboard/routes';
import { changesRoster } from '@coached/domain/sync/live';
import { useTranslation } from 'react-i18next';
import { useBodyWords } from '../progress/use-body-words.ts';
import { type Answer, useAnswer } from '../sync/use-answer.ts';
import { useDates } from '../time/use-dates.ts';

export function useClients(): Answer<Dashboard> {
  return useAnswer(getDashboard, {}, { live: changesRoster, remember: true });
}

export interface ClientWords {
  program: string;
  week: string;
  adherence: string;
  /** These are undefined where there is no figure. */
  lastWorkout: string | undefined;
  habits: string | undefined;
  nutrition: string | undefined;
  energy: string | undefined;
  weight: string | undefined;
}

function given<Value>(value: Value | null, say: (value: Value) => string): string | undefined {
  return value === null ? undefined : say(value);
}

export function useClientWords(): (client: DashboardClient) => ClientWords {
  const { t } = useTranslation();
  const dates = useDates();
  const body = useBodyWords();
  const share = (percent: number): string => t('dashboard.percent', { percent });

  function week({ plan, today, joinedOn }: DashboardClient): string {
    if (!plan) return t('dashboard.joined', { date: dates.day(joinedOn, 'withYear') });
    return plan.startDate > today
      ? t('programs.standings.upcoming', { date: dates.day(plan.startDate, 'short') })
      : t('programs.weekOf', plan);
  }

  return (client) => ({
    program: client.plan?.title ?? t('programs.noPlan'),
    week: week(client),
    adherence: given(client.adherencePercent, share) ?? t('app.none'),
    lastWorkout: given(client.lastWorkoutDate, (date) => dates.ago(date, client.today)),
    habits: given(client.habitsPercent, share),
    nutrition: given(client.foodDays, (days) => t('dashboard.foodDays', { days })),
    energy: given(client.energyPercent, (percent) => t('dashboard.ofTarget', { percent })),
    weight: given(client.weightChangeKg, (kg) => body.change('weightKg', kg)),
  });
}
