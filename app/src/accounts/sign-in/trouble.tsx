import { Refusal } from '@coached/domain/contract/problem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { PromptRefused } from './use-door.ts';

/** Says why a step of signing in did not go through. */
export function Trouble({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  if (error instanceof Refusal && error.problem.status < 500) return <ErrorBanner error={error} />;
  if (error instanceof PromptRefused) return <Banner isNews text={t('accounts.passkey.refused')} />;
  return (
    <Banner
      tone="red"
      text={t('accounts.cantSignIn')}
      action={{ label: t('app.retry'), onPress: onRetry }}
    />
  );
}
