import { type Alarms, holdLocally } from '@coached/client/reminders/local';
import type { Reminder } from '@coached/domain/reminders/coming';
import { DAY_MS, HOUR_MS } from '@coached/domain/time/instant';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useReach } from '../notifications/use-reach.ts';
import { usePlatform } from '../platform/platform.ts';
import { useSay } from '../strings/use-say.ts';
import { useClient, useSelected } from '../sync/use-client.ts';
import { useReminders } from './use-reminders.ts';

const AHEAD_MS = 14 * DAY_MS;

function Holding({ alarms, areOnTime }: { alarms: Alarms; areOnTime: boolean }): null {
  const client = useClient();
  const say = useSay();
  const coming = useReminders(AHEAD_MS, HOUR_MS);
  const contact = useSelected(() => client.status().contact);
  const { mutate: hold } = useMutation({
    scope: { id: 'local-reminders' },
    retry: (failures) => failures < 2 && client.status().contact === 'online',
    mutationFn: (reminders: Reminder[]) => holdLocally(client, alarms, reminders, say),
  });
  // It runs again on coming online, to tell the server what was scheduled meanwhile.
  useEffect(() => hold(areOnTime ? coming : []), [hold, areOnTime, coming, contact]);
  return null;
}

/** Keeps a phone's scheduled notifications in step with the viewer's reminders. */
export function LocalReminders(): ReactNode {
  const alarms = usePlatform().notifications?.alarms;
  const { hasAlarms } = useReach();
  return alarms && hasAlarms !== undefined && <Holding alarms={alarms} areOnTime={hasAlarms} />;
}
