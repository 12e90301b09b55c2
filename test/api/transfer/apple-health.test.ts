import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipOf } from '../../harness/transfer.ts';
import { read, skips } from './dry-run.ts';

function sample(
  type: string,
  value: string | number,
  start: string,
  { end = start, unit = '', by = 'Watch' } = {},
) {
  const family = type === 'SleepAnalysis' ? 'Category' : 'Quantity';
  return `<Record type="HK${family}TypeIdentifier${type}" sourceName="${by}" unit="${unit}" startDate="2025-10-${start}:00 +1100" endDate="2025-10-${end}:00 +1100" value="${value}"/>`;
}

const LUNCH = sample('DietaryEnergyConsumed', 2092, '02 13:00', { unit: 'kJ' });

const HEALTH_XML = `<?xml version="1.0"?>
<!DOCTYPE HealthData [ <!ATTLIST Unclosed <!ELEMENT Other EMPTY> ]>
<HealthData>
<ExportDate value="2025-10-20 09:00:00 +1100"/>
${sample('StepCount', 500, '21 08:00')}
${sample('StepCount', 4000, '02 08:00')}${sample('StepCount', 1000, '02 18:00')}${sample('StepCount', 4200, '02 08:00', { by: 'Pho\vne' })}
${sample('BodyMass', 200, '02 07:00', { unit: 'lb' })}${sample('BodyFatPercentage', 0.183, '02 07:00', { unit: '%' })}
${sample('SleepAnalysis', 'AsleepCore', '01 22:00', { end: '01 23:30' })}
${sample('SleepAnalysis', 'AsleepDeep', '02 00:00', { end: '02 05:00' })}
${sample('SleepAnalysis', 'Asleep', '02 04:00', { end: '02 06:00', by: 'Ring' })}
${sample('SleepAnalysis', 'InBed', '01 21:00', { end: '02 07:00' })}
${LUNCH}<Correlation>${LUNCH}</Correlation>
<Workout workoutActivityType="HKWorkoutActivityTypeRunning" duration="30" durationUnit="min" startDate="2025-10-03 06:00:00 +1100">
<WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="5.2" unit="km"/>
</Workout>
</HealthData>`;

test('Apple Health counts what two devices both recorded once, on the day as written', async () => {
  const found = await read(
    await zipOf({ 'export_cda.xml': '<ClinicalDocument/>', 'Exportieren.xml': HEALTH_XML }),
  );
  const ofDay = { source: 'appleHealth', date: '2025-10-02' };
  assert.deepEqual(found.dailyActivity, [{ ...ofDay, steps: 5000, sleepMinutes: 450 }]);
  assert.deepEqual(found.measurements, [{ ...ofDay, weightKg: 90.718474, bodyFatPct: 18.3 }]);
  assert.partialDeepStrictEqual(found, {
    nutritionEntries: [{ kcal: 500 }],
    workoutLogs: [
      {
        title: 'Running',
        date: '2025-10-03',
        startedAt: '2025-10-02T19:00:00.000Z',
        distanceMeters: 5200,
      },
    ],
  });
  assert.deepEqual(skips(found), ['5 future']);
});

test('an export gives the days that the phone would: meals in two apps once, and no sleep while awake', async () => {
  const found = await read(`<HealthData>
${sample('DietaryEnergyConsumed', 700, '02 13:00', { by: 'Diary' })}${sample('DietaryProtein', 40, '02 13:00', { by: 'Diary' })}
${sample('DietaryEnergyConsumed', 600, '02 13:00', { by: 'Scanner' })}${sample('DietaryProtein', 45, '02 13:00', { by: 'Scanner' })}
${sample('SleepAnalysis', 'AsleepUnspecified', '01 23:00', { end: '02 07:00', by: 'Ring' })}
${sample('SleepAnalysis', 'Awake', '02 03:00', { end: '02 04:00' })}
</HealthData>`);
  assert.partialDeepStrictEqual(found, {
    nutritionEntries: [{ kcal: 700, proteinG: 40 }],
    dailyActivity: [{ date: '2025-10-02', sleepMinutes: 420 }],
  });
});
