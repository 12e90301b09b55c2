import { randomUUID } from 'node:crypto';
import { getWebPushKey, setPushAddress } from '@coached/domain/notifications/routes';
import { holdReminders } from '@coached/domain/reminders/routes';
import { settingOf } from '@coached/domain/reminders/setting';
import { createRow, editRow } from '@coached/domain/sync/change';
import { type AccessCase, SIGNED_IN, writeCase } from '../case.ts';

export const cases: AccessCase[] = [
  { route: getWebPushKey, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: setPushAddress,
    allowed: SIGNED_IN,
    input: () => ({ service: 'fcm', to: randomUUID(), keys: null }),
  },
  { route: holdReminders, allowed: SIGNED_IN, input: () => ({ held: [] }) },
  writeCase('create reminderSettings', ['owner'], ({ owner }) => [
    owner.account,
    createRow('reminderSettings', settingOf([], 'habit')),
  ]),
  writeCase('edit reminderSettings', ['owner'], ({ owner }) => [
    owner.account,
    editRow('reminderSettings', 'habit', { enabled: false }),
  ]),
];
