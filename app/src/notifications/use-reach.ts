import { getWebPushKey, setPushAddress } from '@coached/domain/notifications/routes';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type Notifications, usePlatform } from '../platform/platform.ts';
import { usePermission } from '../platform/use-permission.ts';
import { useClient, useSelected } from '../sync/use-client.ts';

/** How notifications can get to this device. Each part is undefined until it is known. */
export interface Reach {
  permission: NotificationPermission | undefined;
  /** The device can fire its own reminders on time. */
  hasAlarms: boolean | undefined;
  /** The server has this device's push address. */
  hasPush: boolean | undefined;
  lookAgain: () => Promise<unknown>;
}

/** Once notifications are allowed, it also gives the server this device's push address. */
export function useReach(): Reach {
  const { notifications } = usePlatform();
  const { api } = useClient();
  const isOffline = useSelected((client) => client.status().contact === 'offline');
  const { data, refetch } = usePermission('notifications', async () => {
    const permission = (await notifications?.permission()) ?? 'denied';
    return {
      permission,
      hasAlarms: permission === 'granted' && (await notifications?.alarms?.areOnTime()) === true,
    };
  });

  async function register({ pushAddress }: Notifications): Promise<object> {
    const { key } = await api.call(getWebPushKey, {});
    return api.call(setPushAddress, await pushAddress(key));
  }
  const canRegister = notifications && data?.permission === 'granted' && !isOffline;
  const { status } = useQuery({
    queryKey: ['push-address'],
    queryFn: canRegister ? () => register(notifications) : skipToken,
    staleTime: Infinity,
  });

  return {
    permission: data?.permission,
    hasAlarms: data?.hasAlarms,
    hasPush:
      data && (canRegister ? { pending: undefined, success: true, error: false }[status] : false),
    lookAgain: refetch,
  };
}
