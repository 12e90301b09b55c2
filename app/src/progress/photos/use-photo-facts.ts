import type { PhotoDetails } from '@coached/domain/progress/photo';
import { NEAR_DAYS, weightNear } from '@coached/domain/progress/series';
import { addDays, type Day } from '@coached/domain/time/day';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';

export function usePhotoName({ pose, date }: PhotoDetails): string {
  const { t } = useTranslation();
  return t('progress.photos.named', {
    pose: t(`progress.photos.poses.${pose}`),
    date: useDates().day(date, 'withYear'),
  });
}

export function useWeightKgNear(day: Day): number | undefined {
  const { scope } = usePerson();
  useShelf(scope, 'measurements', addDays(day, -NEAR_DAYS), addDays(day, NEAR_DAYS));
  return weightNear(useRows(scope, 'measurements'), day);
}
