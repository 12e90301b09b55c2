import { hasFailed, isUnsent } from '@coached/client/sync/unsent';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../ui/icon.tsx';
import type { Tone } from '../ui/theme.ts';
import { useSelected } from './use-client.ts';

const LOOKS = {
  synced: { icon: CloudCheck, tone: 'accent' },
  sending: { icon: CloudUpload, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'red' },
  signedOut: { icon: CloudAlert, tone: 'red' },
  updateRequired: { icon: CloudAlert, tone: 'red' },
  storageFailed: { icon: CloudAlert, tone: 'red' },
} as const;

export interface SyncSummary {
  state: keyof typeof LOOKS;
  label: string;
  advice: string;
  icon: Glyph;
  tone: Tone;
}

/** The one thing most worth saying about sync just now. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const state = useSelected((client): SyncSummary['state'] => {
    const { contact } = client.status();
    if (contact === 'accountDeleted') return 'signedOut';
    if (contact !== 'online' && contact !== 'offline' && contact !== 'untried') return contact;
    const unsent = [...client.outbox().filter(isUnsent), ...client.uploads.waiting()];
    if (unsent.some(hasFailed)) return 'failed';
    if (contact === 'offline') return contact;
    return contact === 'untried' || unsent.length > 0 ? 'sending' : 'synced';
  });
  return {
    state,
    label: t(`sync.summary.${state}`),
    advice: t(`sync.advice.${state}`),
    ...LOOKS[state],
  };
}
