import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingOf } from '@coached/domain/reminders/setting';
import { openDevice } from '../harness/device.ts';
import { newPerson } from '../harness/people.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();

test('a first change to a setting keeps what another device has already changed', async () => {
  const person = await newPerson(server, 'client');
  const [phone, laptop] = [await openDevice(server, person), await openDevice(server, person)];
  const change = (device: typeof phone, fields: object) =>
    device.command((command) =>
      command.amend(person.account, 'reminderSettings', settingOf([], 'measure'), fields),
    );
  await change(phone, { enabled: true });
  await phone.sync();
  server.clock.advance(1000);
  await change(laptop, { time: '06:00' });
  await laptop.sync();

  assert.partialDeepStrictEqual(laptop.rows(person.account, 'reminderSettings'), [
    { enabled: true, time: '06:00' },
  ]);
});
