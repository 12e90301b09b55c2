import { isRefusal } from '@coached/domain/contract/problem';
import { type DeviceConnection, isLive, isUnwanted } from '@coached/domain/devices/connection';
import { providerBusy } from '@coached/domain/devices/routes';
import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sourceName } from '../strings/source-name.ts';
import { Button } from '../ui/button.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Row } from '../ui/layout.tsx';
import { ConsentDialog } from './consent-dialog.tsx';

interface Props {
  connection: DeviceConnection;
  /** Both are left out for a health store on another device. */
  onConnect?: () => Promise<unknown>;
  onSync?: () => Promise<unknown>;
  onDisconnect: () => Promise<unknown>;
}

export function ConnectionButtons({
  connection: { id, state },
  onConnect,
  onSync,
  onDisconnect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'connect' | 'disconnect'>();
  const sync = useMutation({ mutationFn: onSync });
  const name = sourceName(id);
  const close = (): void => setAsking(undefined);
  const verb = state === 'error' ? 'reconnect' : 'connect';
  return (
    <>
      {/* The card already tells of a provider that is not answering. */}
      {!isRefusal(sync.error, providerBusy) && <ErrorBanner error={sync.error} />}
      <Row wrap>
        {!isLive(state) && onConnect && (
          <Button
            label={t(`devices.${verb}`)}
            name={t(`devices.${verb}To`, { name })}
            kind={state === 'error' ? 'primary' : 'secondary'}
            grow
            onPress={() => setAsking('connect')}
          />
        )}
        {isLive(state) && onSync && (
          <Button
            label={t('devices.syncNow')}
            name={t('devices.syncName', { name })}
            icon={RefreshCw}
            grow
            busy={sync.isPending}
            onPress={sync.mutate}
          />
        )}
        {!isUnwanted(state) && (
          <Button
            label={t('devices.disconnect')}
            name={t('devices.disconnectFrom', { name })}
            kind="quiet"
            onPress={() => setAsking('disconnect')}
          />
        )}
      </Row>
      {asking === 'connect' && onConnect && (
        <ConsentDialog id={id} onAgree={onConnect} onClose={close} />
      )}
      {asking === 'disconnect' && (
        <Confirm
          title={t('devices.disconnectFrom', { name })}
          text={t('devices.disconnectText', { name })}
          confirm={t('devices.disconnect')}
          destructive
          onConfirm={onDisconnect}
          onClose={close}
        />
      )}
    </>
  );
}
