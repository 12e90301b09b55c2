import type { Metric } from '@coached/domain/activity/activity';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '../units/use-amounts.ts';

export function useActivityWords(): (metric: Metric, value: number) => string {
  const { t } = useTranslation();
  const amounts = useAmounts();
  return (metric, value) =>
    metric === 'steps'
      ? t('activity.steps', { count: value })
      : t('activity.sleep', { duration: amounts.minutes(value * 60) });
}
