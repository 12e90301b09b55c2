import { useTranslation } from 'react-i18next';

export function useRepeatText(): (everyWeeks: number) => string {
  const { t } = useTranslation();
  return (count) => (count === 0 ? t('checkIns.once') : t('checkIns.every', { count }));
}
