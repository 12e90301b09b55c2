import { listBlocked, setBlocked } from '@coached/domain/communities/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswer } from '../sync/use-answer.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { useCommunityCall } from './use-community-call.ts';

export function BlockedCard(): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const call = useCommunityCall();
  const people = useAnswer(listBlocked, {}).data?.people ?? [];
  if (people.length === 0) return null;
  return (
    <Card flush title={t('communities.block.list')}>
      {people.map(({ id: userId, displayName: name }) => (
        <ListRow
          key={userId}
          title={name}
          trailing={
            <Button
              label={t('communities.block.undo')}
              name={t('communities.block.undoFor', { name })}
              onPress={() => attempt(call(setBlocked, { userId, blocked: false }))}
            />
          }
        />
      ))}
    </Card>
  );
}
