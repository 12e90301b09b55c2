import { addRole } from '@coached/domain/accounts/routes';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OtherRoleBadge } from '../chat/badges.tsx';
import { useGo } from '../navigation/use-go.ts';
import { HOME_TABS, useRole } from '../navigation/use-role.ts';
import { useCall } from '../sync/use-call.ts';
import { Card } from '../ui/card.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useViewer } from './person.tsx';

/** Switches to the account's other role, adding it first if need be. */
export function RoleCard(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const role = useRole() === 'client' ? 'coach' : 'client';
  const hasRole = useViewer().roles.includes(role);
  const switchOver = (): void => go.toTab(HOME_TABS[role]);
  const add = useCall(addRole, switchOver);
  const [isAdding, setAdding] = useState(false);
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={ArrowLeftRight} size={40} />}
        title={t(`accounts.${hasRole ? 'switchTo' : 'addRole'}.${role}`)}
        trailing={hasRole ? <OtherRoleBadge /> : undefined}
        onPress={hasRole ? switchOver : () => setAdding(true)}
      />
      {isAdding && (
        <Confirm
          title={t(`accounts.addRole.${role}`)}
          text={t('accounts.addRole.text')}
          confirm={t('app.continue')}
          onConfirm={() => add.mutateAsync({ role })}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
