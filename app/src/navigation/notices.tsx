import { memo, type ReactNode } from 'react';
import { LapsedNotice } from '../accounts/lapsed-notice.tsx';
import { ReconnectNotice } from '../devices/reconnect-notice.tsx';
import { ReminderNotice } from '../reminders/reminder-notice.tsx';
import { RunningNotice } from '../workouts/running-notice.tsx';
import { UpdateNotice } from './update-notice.tsx';

/** Each shows only while it has something to say. */
export const Notices = memo(function Notices(): ReactNode {
  return (
    <>
      <LapsedNotice />
      <UpdateNotice />
      <ReconnectNotice />
      <ReminderNotice />
      <RunningNotice />
    </>
  );
});
