import { explain } from '@coached/client/explain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '../strings/use-say.ts';
import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { Empty } from './empty.tsx';

/** Stands where content should have been, and says why it is not there. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty icon={CircleAlert} tone="red" title={useSay()(explain(error))}>
      <Button label={t('app.retry')} onPress={onRetry} />
    </Empty>
  );
}

/** Says why an action failed, beside the button that began it. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  const say = useSay();
  return error && <Banner tone="red" text={say(explain(error))} />;
}
