import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toInstant } from '../time/instant.ts';
import { afterQuietHours, USUAL_NOTIFICATIONS } from './settings.ts';

const night = { ...USUAL_NOTIFICATIONS, hasQuietHours: true };
const nap = { ...night, quietFrom: '13:00', quietUntil: '15:00' };

for (const [promise, settings, now, expected] of [
  [
    'there are no quiet hours until asked for',
    USUAL_NOTIFICATIONS,
    '2027-03-01T23:00Z',
    '2027-03-01T23:00Z',
  ],
  ['the minute before quiet hours is not quiet', night, '2027-03-01T20:59Z', '2027-03-01T20:59Z'],
  ['an evening waits for the next morning', night, '2027-03-01T21:00Z', '2027-03-02T06:00Z'],
  ['the small hours wait for the same morning', night, '2027-03-02T02:00Z', '2027-03-02T06:00Z'],
  [
    'the night that clocks go forward ends at 07:00 too',
    night,
    '2027-03-27T22:00Z',
    '2027-03-28T05:00Z',
  ],
  ['quiet hours can lie within one day', nap, '2027-03-01T12:30Z', '2027-03-01T14:00Z'],
  ['and then leave the night alone', nap, '2027-03-01T22:30Z', '2027-03-01T22:30Z'],
] as const) {
  test(promise, () => {
    assert.equal(afterQuietHours(settings, 'Europe/Berlin', toInstant(now)), toInstant(expected));
  });
}
