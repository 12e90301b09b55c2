import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import * as fc from 'fast-check';
import { readLine, readPasted } from './lines.ts';
import { readPrescription, type Typed } from './read.ts';
import { retyped, writePrescription } from './write.ts';

const READINGS: [string[], Typed][] = [
  [
    ['3x8-10 @RPE8 rest 90s', '3 × 8–10, rpe 8, 1:30 rest', '3 sets of 8 to 10 reps 2 RIR rest 90'],
    { sets: 3, targetReps: 8, maxReps: 10, rpe: 8, restSeconds: 90 },
  ],
  [['5×5 75%', '5X5 @ 75 % of 1RM', '5*5 at 75%'], { sets: 5, targetReps: 5, percentOfMax: 75 }],
  [['3 x 45s', '3x0:45', '3 rounds of 45 seconds'], { sets: 3, targetSeconds: 45 }],
  [
    ['4x6 102,5kg', '4x6x102.5', '102.5 KG 4 x 6', '4x6@102.5'],
    { sets: 4, targetReps: 6, weightKg: 102.5 },
  ],
  [['1x1 100 lbs'], { sets: 1, targetReps: 1, weightKg: 45.359237 }],
  [['4x400m rest 2m', '4 x 0,4 km, 2 min rest'], { sets: 4, targetMeters: 400, restSeconds: 120 }],
  [['5k'], { sets: 1, targetMeters: 5000 }],
  [['2xAMRAP', '2 x max BW'], { sets: 2, targetReps: 1, amrap: 'all' }],
  [
    ['12,10,8', '12/10/8 reps'],
    { sets: 3, perSet: [{ targetReps: 12 }, { targetReps: 10 }, { targetReps: 8 }] },
  ],
  [
    ['3/1+ 85/95%'],
    {
      sets: 2,
      amrap: 'last',
      perSet: [
        { targetReps: 3, percentOfMax: 85 },
        { targetReps: 1, percentOfMax: 95 },
      ],
    },
  ],
  [
    ['3x8/side tempo 3-1-x-0 EMOM'],
    { sets: 3, targetReps: 8, perSide: true, tempo: '31X0', everySeconds: 60 },
  ],
];

test('prescriptions read the same however coaches write them', () => {
  for (const [spellings, typed] of READINGS) {
    for (const written of spellings)
      assert.deepEqual(readPrescription(written, 'metric'), { typed }, written);
  }
});

test('what is ambiguous or unknown is named, and never guessed at', () => {
  const faults = {
    '3x5 @8': 'programs.notation.noUnit',
    '3x5 100': 'programs.notation.noUnit',
    '3x5 rest 3': 'programs.notation.noUnit',
    '3x5 heavy': 'programs.notation.unread',
    '3x5 2x8': 'programs.notation.unread',
    '3x5 60/70kg': 'programs.notation.uneven',
    '3x10-8': 'programs.badRange',
    '300x5': 'programs.notation.outOfRange',
    '2x1,000m': 'programs.notation.outOfRange',
  };
  for (const [written, key] of Object.entries(faults))
    assert.equal(readPrescription(written, 'metric').error?.key, key, written);
});

test('a day reads the same from notes, a spreadsheet or a CSV file', () => {
  const pastes = [
    'Leg day\n\n1. Back squat: 3x5 62.5kg rest 2 min\n- Plank 2 x 45s',
    'Leg day\t\t\r\nEXERCISE\tSets\tReps\tRest (min)\tWeight (kg)\r\nBack squat\t3\t5\t2\t62.5\r\n\t\t\r\nPlank\t2\t45s\t-\t',
    'Leg day\nBack squat;3;5;62,5;120\nPlank;2;45s',
    'Leg day\nName,Sets x reps,Load,Rest\n"Back squat",3x5,"62,5",2:00\nPlank,2x45s,,',
  ];
  for (const pasted of pastes) {
    assert.deepEqual(
      readPasted(pasted, 'metric').map(({ name, typed }) => [name, typed]),
      [
        ['Leg day', {}],
        ['Back squat', { sets: 3, targetReps: 5, weightKg: 62.5, restSeconds: 120 }],
        ['Plank', { sets: 2, targetSeconds: 45 }],
      ],
      pasted,
    );
  }
  assert.partialDeepStrictEqual(readLine('b2) Leg press 45 3x10', 'metric'), {
    name: 'Leg press 45',
    group: 'B',
    typed: { sets: 3 },
  });
  assert.equal(readLine('Squat 3x5 heavy 100kg', 'metric').typed, undefined);
});

test('what is written reads back the same', async () => {
  const typed = fc.record(
    {
      sets: fc.integer({ min: 1, max: 30 }),
      restSeconds: fc.integer({ min: 0, max: 1800 }),
      targetReps: fc.integer({ min: 2, max: 20 }),
      maxReps: fc.integer({ min: 21, max: 40 }),
      weightKg: fc.integer({ min: 1, max: 4000 }).map((quarters) => quarters / 4),
      percentOfMax: fc.integer({ min: 1, max: 150 }),
      rpe: fc.constantFrom(6, 8.5, 10),
      amrap: fc.constant('last' as const),
      toFailure: fc.constantFrom('last' as const, 'all' as const),
      perSide: fc.constant(true),
      tempo: fc.constantFrom('3010', '20X1'),
    },
    { requiredKeys: ['sets', 'restSeconds', 'targetReps'] },
  );
  await fc.assert(
    fc.property(typed, (fields) => {
      const written = writePrescription({ id: 'a', exerciseId: 'b', ...fields }, 'metric');
      assert.deepEqual(readPrescription(written, 'metric'), { typed: { ...fields } }, written);
    }),
    { seed: 1 },
  );
});

test('retyping in pounds leaves a load that was not touched exactly as it was', () => {
  const item = {
    id: 'a',
    exerciseId: 'b',
    sets: 3,
    targetReps: 5,
    weightKg: 100,
    rpe: 8,
    restSeconds: 90,
    notes: 'Belt',
  };
  const { typed = {} } = readPrescription('4x5 220.46lb', 'imperial');
  assert.deepEqual(retyped(item, typed, 'imperial'), { ...omit(item, ['rpe']), sets: 4 });
});
