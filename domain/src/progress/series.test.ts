import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import { faultIn } from '../contract/validate.ts';
import { toDay } from '../time/day.ts';
import { manualMeasurement, measurements } from './measurement.ts';
import { seriesOf, trendOf, weightNear } from './series.ts';

const weighIn = (date: string, weightKg: number) =>
  manualMeasurement(date, toDay(date), { weightKg });

test("on one date a manual value wins field by field, and the device's shows once it is deleted", () => {
  const manual = weighIn('2027-03-01', 70);
  const device = {
    ...manual,
    id: 'withings:1',
    source: 'withings',
    weightKg: 71.4,
    bodyFatPct: 22.1,
  };
  assert.deepEqual(seriesOf([manual, device], 'weightKg'), [
    { date: '2027-03-01', value: 70, source: 'manual' },
  ]);
  assert.deepEqual(seriesOf([manual, device], 'bodyFatPct'), [
    { date: '2027-03-01', value: 22.1, source: 'withings' },
  ]);
  assert.equal(seriesOf([device], 'weightKg')[0].value, 71.4);
  assert.deepEqual(seriesOf([manual, device], 'waistCm'), []);
});

test('an entry from before a quantity was added is valid, and has no reading of it', () => {
  const older = omit(weighIn('2027-03-01', 70), ['thighCm']);
  assert.equal(faultIn(measurements.schema, older), undefined);
  assert.deepEqual(seriesOf([older], 'thighCm'), []);
});

test("the trend damps one day's swing, and catches up after a long gap", () => {
  const series = seriesOf(
    [weighIn('2027-03-01', 80), weighIn('2027-03-02', 82), weighIn('2027-09-01', 70)],
    'weightKg',
  );
  assert.deepEqual(
    trendOf(series).map(({ value }) => value.toFixed(3)),
    ['80.255', '80.300', '70.000'],
  );
});

test("a photo's weight is the nearest within a week", () => {
  const entries = [weighIn('2027-03-01', 80), weighIn('2027-03-06', 79)];
  assert.equal(weightNear(entries, toDay('2027-03-04')), 79);
  assert.equal(weightNear(entries, toDay('2027-03-14')), undefined);
});
