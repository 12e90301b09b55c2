import { formatClock } from '@coached/domain/units/clock';
import {
  type Dimension,
  dimensionFor,
  toShown,
  unitOf,
  type UnitSystem,
} from '@coached/domain/units/units';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';

const formatters = memoize((locale: string) => ({
  grouped: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
  // What is shown in a field must read back as the same number.
  typable: new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
    numberingSystem: 'latn',
  }),
}));

/** Stored values, shown in the viewer's units and locale. */
export interface Amounts {
  system: UnitSystem;
  symbol(dimension: Dimension): string;
  /** Without its unit, as it would be typed. */
  bare(value: number | undefined, dimension: Dimension): string;
  full(value: number, dimension: Dimension, decimals?: number): string;
  /** A long duration, to the minute. */
  minutes(seconds: number): string;
}

export function useAmounts(): Amounts {
  const { t, i18n } = useTranslation();
  const system = useViewer().units;
  return useMemo(() => {
    const { grouped, typable } = formatters(i18n.language);
    const symbol: Amounts['symbol'] = (dimension) => t(`units.symbol.${unitOf(dimension, system)}`);
    return {
      system,
      symbol,
      bare(value, dimension) {
        if (value === undefined) return '';
        return dimension === 'duration'
          ? formatClock(value)
          : typable.format(toShown(value, unitOf(dimension, system)));
      },
      full(value, dimension, decimals) {
        if (dimension === 'duration' && value >= 60) return formatClock(value);
        if (dimension === 'reps' || dimension === 'sets')
          return t(`units.${dimension}`, { count: value });
        const shown = dimensionFor(value, dimension);
        const amount = grouped.format(toShown(value, unitOf(shown, system), decimals));
        return t('units.amount', { amount, symbol: symbol(shown) });
      },
      minutes(seconds) {
        const count = Math.max(1, Math.round(seconds / 60));
        if (count < 60) return t('units.minutes', { count });
        return t('units.hoursAndMinutes', { hours: Math.floor(count / 60), minutes: count % 60 });
      },
    };
  }, [t, i18n.language, system]);
}
