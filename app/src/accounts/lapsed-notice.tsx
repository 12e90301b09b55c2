import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../navigation/notice.tsx';
import { useSelected } from '../sync/use-client.ts';
import { useAttempt } from '../ui/use-attempt.ts';
import { useSession } from './session.ts';

export function LapsedNotice(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const attempt = useAttempt();
  const hasLapsed = useSelected((client) => client.status().contact === 'signedOut');
  return (
    hasLapsed && (
      <Notice
        tone="gold"
        text={t('sync.advice.signedOut')}
        action={{ label: t('accounts.signIn'), onPress: () => attempt(session.signInAgain()) }}
      />
    )
  );
}
