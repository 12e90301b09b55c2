import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { IconButton } from '../ui/button.tsx';
import { useSyncSummary } from './use-sync-summary.ts';

/** Quiet unless something needs the user. It leads to the list of what is unsent. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { label, icon, tone } = useSyncSummary();
  return (
    <IconButton
      label={t('app.labelled', { label: t('sync.title'), value: label })}
      icon={icon}
      kind={tone === 'red' ? 'danger' : 'quiet'}
      onPress={() => go.to('Sync')}
    />
  );
}
