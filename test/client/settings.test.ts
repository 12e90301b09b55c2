import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingOf } from '@coached/domain/reminders/setting';
import { openDevice } from '../harness/device.ts';
import { newPerson } from '../harness/people.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();

for (const first of ['earlier', 'later'])
  test(`two first changes to a setting both hold when the ${first} one arrives first`, async () => {
    const person = await newPerson(server, 'client');
    const [phone, laptop] = [await openDevice(server, person), await openDevice(server, person)];
    const change = (device: typeof phone, fields: object) =>
      device.command((command) =>
        command.amend(person.account, 'reminderSettings', settingOf([], 'measure'), fields),
      );
    await change(phone, { enabled: true });

    server.clock.advance(1000);
    await change(laptop, { time: '06:00' });
    if (first === 'later') await laptop.sync();
    await phone.sync();
    await laptop.sync();

    assert.partialDeepStrictEqual(laptop.rows(person.account, 'reminderSettings'), [
      { enabled: true, time: '06:00' },
    ]);
  });
