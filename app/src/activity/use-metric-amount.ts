import type { Metric } from '@coached/domain/activity/activity';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '../units/use-amounts.ts';

/** A figure of steps or sleep, for where its name stands beside it. */
export function useMetricAmount(): (metric: Metric, value: number) => string {
  const { t } = useTranslation();
  const amounts = useAmounts();
  return (metric, value) =>
    metric === 'steps'
      ? t('app.number', { number: Math.round(value) })
      : amounts.minutes(value * 60);
}
