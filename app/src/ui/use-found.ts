import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from './announce';

const PAUSE_MS = 700;

/** Tells a screen reader how much a search has found, once that is known and typing has paused. */
export function useFound(query: string, count: number | undefined): void {
  const { t } = useTranslation();
  useEffect(() => {
    if (query.trim() === '' || count === undefined) return undefined;
    const timer = setTimeout(() => announce(t('app.found', { count })), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query, count, t]);
}
