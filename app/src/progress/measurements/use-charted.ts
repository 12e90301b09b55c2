import { BODY_FIELDS, type BodyField } from '@coached/domain/progress/measurement';
import {
  type BodyReading,
  seriesOf,
  seriesSince,
  TREND_MEMORY_DAYS,
} from '@coached/domain/progress/series';
import { addDays } from '@coached/domain/time/day';
import { useMemo } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { useRows, useShelf } from '../../sync/use-rows.ts';

/** One field over the chosen time. */
export interface Charted {
  field: BodyField;
  readings: BodyReading[];
  trend: BodyReading[] | undefined;
  /** It may be from before that time. */
  latest: BodyReading;
}

/** The fields that have been measured, over the last so many days or with `undefined`, all time. */
export function useCharted(days: number | undefined): Charted[] {
  const { scope, today } = usePerson();
  const from = days ? addDays(today, -days) : '';
  useShelf(scope, 'measurements', days ? addDays(today, -days - TREND_MEMORY_DAYS) : '');
  const entries = useRows(scope, 'measurements');
  return useMemo(
    () =>
      BODY_FIELDS.flatMap((field) => {
        const series = seriesOf(entries, field);
        const latest = series.at(-1);
        return latest ? { field, latest, ...seriesSince(series, field, from) } : [];
      }),
    [entries, from],
  );
}
