import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { plainImage } from '../../harness/media.ts';
import { refusalOf } from '../../harness/suite.ts';
import { STRONG_CSV, zipOf } from '../../harness/transfer.ts';
import { read, skips } from './dry-run.ts';

const KG = { weightUnit: 'kg' } as const;

test("Strong's kinds of set, notes, rests and lengths survive, and its unit is asked for", async () => {
  await assert.rejects(read(STRONG_CSV), /Add --unit kg or --unit lb/);
  const found = await read(STRONG_CSV, KG);
  assert.partialDeepStrictEqual(found.workoutLogs, [
    {
      startedAt: '2024-05-06T18:04:21.000Z',
      endedAt: '2024-05-06T18:51:21.000Z',
      title: 'Chest, back',
      note: 'Felt fresh',
      sets: [
        { exerciseId: 'bench-press', kind: 'warmup', note: 'Feet flat\nSlow', restSeconds: 90 },
        { setNo: 2, weightKg: 102.5, reps: 8, rpe: 8.5 },
        { exerciseName: 'Garage Row' },
      ],
    },
    { endedAt: '2024-05-19T10:32:00.000Z', sets: [{ kind: 'failure' }] },
  ]);
  assert.match(found.workoutLogs[1].sets[0].exerciseId, /^own-/);
  assert.deepEqual(skips(found), ['3 restTimer', '5 empty']);
});

test('Strong is read with a unit on each row, and by position in a language that is not known', async () => {
  const android =
    await read(`Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration
2022-08-01 06:00:00;Early;Deadlift;1;100;lbs;5;;;;0;;"Two
lines";90h 1m
2022-08-01 06:00:00;Early;Deadlift;2;heavy;kg;5;;;;0;;;90h 1m
2022-08-01 06:00:00;Early;Running;1;;;;;2;mi.;900;;;90h 1m
`);
  assert.partialDeepStrictEqual(android.workoutLogs, [
    {
      endedAt: '2022-08-01T06:00:00.000Z',
      sets: [{ weightKg: 45.359237 }, { distanceMeters: 3218.688, seconds: 900 }],
    },
  ]);
  assert.deepEqual(skips(android), ['4 number']);
  const dutch = await read(
    'Dag,Naam,Duur,Oefening,Volgorde,Last,Herhalingen,Afstand,Seconden,RPE\n2022-08-01 06:00:00,Vroeg,5min,Roeien,Ö,40.0,9.0,0,0,\n',
    KG,
  );
  assert.partialDeepStrictEqual(dutch.workoutLogs, [
    { title: 'Vroeg', sets: [{ weightKg: 40, reps: 9 }] },
  ]);
});

test("Hevy's supersets survive, and its months are read in the app's language", async () => {
  const starts = [
    '4 juin 2023, 07:00',
    '4 juil. 2023, 07:00',
    '4 Ağu 2023, 07:00',
    '4 Out 2023, 07:00',
    'Nov 4, 2023, 12:10 AM',
    '4 dic 2023, 07:00',
  ];
  const { workoutLogs: logs } = await read(
    [
      'title,start_time,end_time,exercise_title,superset_id,set_type,weight_lbs,reps',
      ...starts.map((start) => `B,"${start}",,Plank,0,dropset,10,7`),
    ].join('\n'),
  );
  assert.deepEqual(
    logs.map(({ startedAt }) => startedAt.slice(5, 16)),
    ['06-04T07:00', '07-04T07:00', '08-04T07:00', '10-04T07:00', '11-04T00:10', '12-04T07:00'],
  );
  assert.partialDeepStrictEqual(logs[0].sets, [
    { superset: 'superset-0', kind: 'drop', weightKg: 4.5359237 },
  ]);
  assert.match(logs[0].sets[0].exerciseId, /^own-/, 'a plank counted in reps is not the timed one');
});

test('FitNotes keeps a name with an unquoted comma, and a distance only if its unit is credible', async () => {
  const found = await read(`Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time
2021-01-04,Press (Standing, Strict),Shoulders,35.0,6,,,
2021-01-04,Cycling,Cardio,,,9.0,m,0:30:00
Date,Time,Measurement,Value,Unit
2021-01-05,06:30:00,Upper Arm (Left),15,in
`);
  assert.partialDeepStrictEqual(found, {
    workoutLogs: [
      { sets: [{ exerciseName: 'Press (Standing, Strict)', weightKg: 35 }, { seconds: 1800 }] },
    ],
    measurements: [{ date: '2021-01-05', armCm: 38.1 }],
  });
  assert.deepEqual(skips(found), ['3 distanceUnit']);
});

test("a FitNotes name's comma is mended after a spreadsheet has saved, added or moved columns", async () => {
  for (const sheet of [
    'Date,Exercise,Category,Weight (kg),Reps,Time\n2021-01-04,Dip (Rings, Deep),Chest,10,6\n',
    'Date,Exercise,Category,Weight (kg),Reps,Time,Mine\n2021-01-04,Dip (Rings, Deep),Chest,10,6,ok,\n',
    'Time,Reps,Weight (kg),Category,Exercise,Date\n6,10,Chest, Deep),Dip (Rings,2021-01-04,\n',
  ])
    assert.partialDeepStrictEqual((await read(sheet)).workoutLogs, [
      { sets: [{ exerciseName: 'Dip (Rings, Deep)', weightKg: 10, reps: 6 }] },
    ]);
});

test('the files of a zip are each recognised by content', async () => {
  const found = await read(
    await zipOf({
      'a/weight.csv':
        'Date,"Weight (kg)","Fat mass (kg)"\n"2023-02-01 20:00:00",80,20\n"2023-02-01 06:00:00",79,0\n"2023-02-02 06:00:00",4.2,\n',
      'a/aggregates_steps.csv': 'date,value\n2023-02-01,7400\n',
      'a/aggregates_distance.csv': 'date,value\n2023-02-01,5100\n',
      'a/sleep.csv':
        'from,to,"light (s)","deep (s)","rem (s)","awake (s)"\n2023-01-31T23:00:00+01:00,2023-02-01T07:00:00+01:00,14400,7200,3600,600\n',
      'b.csv':
        'Date,Meal,Calories,Saturated Fat,Fat (g),Carbohydrates (g),Protein (g)\n2023-02-01,Lunch,500.5,2,10,60,30\n2023-02-01,Lunch,100,1,5,10,5\n',
      'c.csv':
        'Date,Exercise,Type,Exercise Calories,Exercise Minutes,Sets,Reps Per Set,Kilograms\n2023-02-01,Deadlift,Strength,,,2,5,70\n',
    }),
  );
  assert.deepEqual(found.measurements, [
    { source: 'withings', date: '2023-02-01', weightKg: 80, bodyFatPct: 25 },
  ]);
  assert.deepEqual(found.dailyActivity, [
    { source: 'withings', date: '2023-02-01', steps: 7400, sleepMinutes: 420 },
  ]);
  assert.deepEqual(found.nutritionEntries, [
    { source: 'myfitnesspal', date: '2023-02-01', kcal: 600.5, proteinG: 35, carbsG: 70, fatG: 15 },
  ]);
  assert.partialDeepStrictEqual(found.workoutLogs, [{ sets: [{ weightKg: 70 }, { setNo: 2 }] }]);
  assert.deepEqual(skips(found), ['3 laterReading', '4 outsideLimits']);
});

test("Fitbit's zeros and repeated weights are no data, and Garmin's swims are in metres", async () => {
  const found = await read(
    `Body
Date,Weight,BMI,Fat
"2020-06-01","66","22","0"
"2020-06-02","66","22","0"

Activities
Date,Calories Burned,Steps
"2020-06-01","2,100","12,040"
"2020-06-02","1,500","0"

Sleep
Start Time,End Time,Minutes Asleep,Minutes Awake
"2020-05-31 10:50PM","2020-06-01 6:20AM","410","40"

Activity Type,Date,Favorite,Title,Distance,Calories,Time
Pool Swim,2020-06-03 07:00:00,false,Lengths,"1,500","--",00:40:00.5
Cycling,2020-06-04 07:00:00,false,Loop,"60.50","1,300",02:30:00
`,
    { ...KG, distanceUnit: 'km' },
  );
  assert.deepEqual(found.measurements, [{ source: 'fitbit', date: '2020-06-01', weightKg: 66 }]);
  assert.deepEqual(found.dailyActivity, [
    { source: 'fitbit', date: '2020-06-01', steps: 12_040, sleepMinutes: 410 },
  ]);
  assert.partialDeepStrictEqual(found.workoutLogs, [
    { distanceMeters: 1500, endedAt: '2020-06-03T07:40:00.500Z' },
    { distanceMeters: 60_500, kcal: 1300 },
  ]);
  assert.deepEqual(skips(found), ['4 repeated', '9 empty']);
});

test("a Fitbit food log gives a day's macros, whatever the separator and the order of columns", async () => {
  for (const sheet of [
    'Foods\nDate;Calories In\n2020-06-01;1,900\n\nFood Log 20200601\n;Calories;1,900\n;Protein;95 g\n',
    'Mine;Calories In;Date\nok;1,900;2020-06-01\nok;;Foods\nMine;Calories In;Date\nok;;Food Log 20200601\nok;95 g;Protein\n',
  ]) {
    const found = await read(sheet);
    assert.partialDeepStrictEqual(found.nutritionEntries, [{ kcal: 1900, proteinG: 95 }]);
    assert.deepEqual(skips(found), []);
  }
});

test('the order of day and month is settled over the whole file, or else asked for', async () => {
  const open = 'Date,Weight (kg)\n3/4/2024,70\n';
  await assert.rejects(read(open), /--dates day-first or --dates month-first/);
  assert.equal((await read(open, { dateOrder: 'day-first' })).measurements[0].date, '2024-04-03');
  assert.equal((await read(`${open}5/14/2024,71\n`)).measurements[0].date, '2024-03-04');
  await assert.rejects(read('Date;Weight (kg)\n2024-03-04;70,125\n'), /--decimals point/);
});

test('a sheet gives the same measurements however it was saved', () => {
  const ways = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf8', 'utf16le'),
    mark: fc.constantFrom('.', ','),
    date: fc.constantFrom(
      '2024-03-25',
      '25.03.2024',
      '3/25/24 6:05 AM',
      '25 Mar 2024',
      'Monday, March 25, 2024',
      '45376',
    ),
    above: fc.constantFrom([], [['My log, 2024; all of it'], []]),
    shouts: fc.boolean(),
    tenths: fc.integer({ min: 200, max: 4000 }),
  });
  const property = fc.asyncProperty(
    ways,
    async ({ delimiter, newline, encoding, mark, date, above, shouts, tenths }) => {
      const rows = [
        ...above,
        ['Date', 'Weight (kg)', 'Waist (cm)'],
        [],
        [date, String(tenths / 10).replace('.', mark), '80'],
      ];
      const sheet = rows
        .map((row) =>
          row.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter),
        )
        .join(newline);
      const found = await read(
        Buffer.from(`\uFEFF${shouts ? sheet.toUpperCase() : sheet}`, encoding),
      );
      assert.deepEqual(found.measurements, [
        { source: 'spreadsheet', date: '2024-03-25', weightKg: tenths / 10, waistCm: 80 },
      ]);
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a wrong, cut-off or oversized file is refused with its cause', async () => {
  const zip = await zipOf({ 'strong.csv': STRONG_CSV });
  const swollen = Buffer.from(
    await zipOf(Object.fromEntries([1, 2, 3, 4, 5].map((name) => [name, 'x']))),
  );
  for (
    let at = swollen.indexOf('PK\u0001\u0002');
    at !== -1;
    at = swollen.indexOf('PK\u0001\u0002', at + 1)
  )
    swollen.writeUInt32LE(4e9, at + 24);
  const cases = [
    ['', 'unknown-file'],
    ['Date,Exercise,Weight\n2024-01-01,Squat,100\n', 'unknown-file'],
    [await plainImage(8, 8).toBuffer(), 'unknown-file'],
    [await zipOf({ 'xl/workbook.xml': '' }), 'workbook'],
    [Buffer.from(STRONG_CSV.replace('Legs', 'Füße'), 'latin1'), 'not-unicode'],
    [STRONG_CSV.slice(0, -15), 'damaged-file'],
    [STRONG_CSV.slice(0, -30), 'damaged-file'],
    ['<HealthData><ExportDate value="2025-10-20 09:00:00 +1100"/>', 'damaged-file'],
    [zip.subarray(0, -40), 'damaged-file'],
    [swollen, 'too-large'],
  ] as const;
  for (const [index, [content, code]] of cases.entries())
    assert.equal((await refusalOf(read(content, KG))).code, code, `case ${index}`);
});
