import { BODY_QUANTITIES, type BodyField, isManual } from '@coached/domain/progress/measurement';
import { useTranslation } from 'react-i18next';
import { sourceName } from '../strings/source-name.ts';
import { useAmounts } from '../units/use-amounts.ts';

interface BodyWords {
  name(field: BodyField): string;
  amount(field: BodyField, value: number, decimals?: number): string;
  /** With its sign. */
  change(field: BodyField, difference: number): string;
  source(of: { source: string }): string;
}

export function useBodyWords(): BodyWords {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const amount: BodyWords['amount'] = (field, value, decimals) =>
    amounts.full(value, BODY_QUANTITIES[field].dimension, decimals);
  return {
    name: (field) => t(`progress.fields.${field}`),
    amount,
    change(field, difference) {
      const size = amount(field, Math.abs(difference), 1);
      if (size === amount(field, 0)) return t('progress.noChange');
      return t(difference > 0 ? 'progress.up' : 'progress.down', { size });
    },
    source: (of) => (isManual(of) ? t('progress.manual') : sourceName(of.source)),
  };
}
