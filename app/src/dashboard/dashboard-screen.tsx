import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Answered } from '../sync/answered.tsx';
import { Button } from '../ui/button.tsx';
import { Row } from '../ui/layout.tsx';
import { useIsWide } from '../ui/theme.ts';
import { ClientList } from './client-list.tsx';
import { Departures } from './departures.tsx';
import { useClientSearch } from './use-client-search.tsx';
import { useClients } from './use-clients.ts';

/** The table's nine columns, beside the sidebar. */
const TABLE_FROM_WIDTH = 1180;

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  const asTable = useWindowDimensions().width >= TABLE_FROM_WIDTH;
  const answer = useClients();
  const search = useClientSearch(answer.data);
  return (
    <TabScreen
      title={t('dashboard.title')}
      width="full"
      fill
      toolbar={
        <>
          <Departures left={answer.data?.left} />
          {!isWide && search.field}
        </>
      }
      actions={
        <Row>
          {isWide && search.field}
          <Button
            label={t('coaching.invite.title')}
            kind="primary"
            icon={UserPlus}
            iconOnly={!isWide}
            onPress={() => go.to('Invite')}
          />
        </Row>
      }
    >
      <Answered answer={answer}>{() => <ClientList search={search} asTable={asTable} />}</Answered>
    </TabScreen>
  );
}
