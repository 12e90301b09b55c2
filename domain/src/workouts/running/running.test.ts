import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { foldLogs } from '../../achievements/fold.ts';
import { validate } from '../../contract/validate.ts';
import { bareExercise } from '../../exercises/own.ts';
import { prescription } from '../../programs/prescription.ts';
import { toDay } from '../../time/day.ts';
import { addMs, toInstant } from '../../time/instant.ts';
import { toShown } from '../../units/units.ts';
import { workoutLogs } from '../log.ts';
import { setsPerMuscle } from '../muscles.ts';
import { USUAL_RACKS } from '../rack.ts';
import { itemOf, itemsAfter } from '../routine.ts';
import { beginWorkout } from './begin.ts';
import { exerciseToCorrect } from './checks.ts';
import { secondsLeft, timeSet } from './countdown.ts';
import { represcribe, swapExercise } from './exercises.ts';
import { catchUp, followAlong } from './follow-along.ts';
import { fromLog, loggedExercises, toLog } from './logging.ts';
import { carryWeight, typeInSet } from './sets.ts';
import { toggleSet } from './tick.ts';
import { progressOf } from './workout.ts';

const start = toInstant('2027-03-01T19:00:00Z');
const after = (seconds) => addMs(start, seconds * 1000);
const rack = USUAL_RACKS.metric;
const squat = bareExercise({
  id: 'squat',
  name: 'Squat',
  measure: 'reps',
  load: 'weighted',
  equipment: 'barbell',
  muscleGroups: ['quads'],
  secondaryMuscles: ['glutes'],
});
const timed = { targetReps: undefined, targetSeconds: 45 };

/** Each item is 3 × 5 unless it says otherwise. Their ids are a, b and so on. */
function begin(items, { logs = [], now = start, ...standing } = {}) {
  const record = foldLogs([], logs).records[0];
  return beginWorkout(
    {
      title: 'Legs',
      scheduledWorkoutId: 'monday',
      items: [items].flat().map((item, index) => ({
        id: 'abc'[index],
        exerciseId: 'squat',
        sets: 3,
        targetReps: 5,
        restSeconds: 90,
        ...item,
      })),
    },
    {
      id: 'log',
      now,
      today: toDay('2027-03-01'),
      logs,
      standingAt: () => ({ exercise: squat, record, rack, ...standing }),
    },
  );
}

function type(workout, setId, typed, field = 'weightKg') {
  return carryWeight(
    typeInSet(workout, { setId, field, typed: String(typed), units: 'metric' }),
    setId,
    rack,
  );
}

/** Begins a workout after earlier ones, each given as a weight and the reps of its sets. */
function beginAfter(item, history, standing = {}) {
  const logs = history.map(([weight, ...reps], nth) => {
    let workout = type(begin(item, { ...standing, now: after(nth) }), 'a:1', weight);
    for (const [index, count] of reps.entries())
      workout = toggleSet(
        type(workout, `a:${index + 1}`, count, 'reps'),
        `a:${index + 1}`,
        after(nth),
      );
    return validate(workoutLogs.schema, toLog(workout, after(nth)));
  });
  return begin(item, { ...standing, logs });
}

const setsOf = ({ exercises }, nth = 0) =>
  exercises[nth].sets.map(({ values }) => `${values.weightKg}×${values.reps}`).join(' ');
const reasonOf = ({ exercises }) => exercises[0].advice?.reason;
const plain = () => beginAfter({}, [[60, 8, 8, 8]]);

describe('logging', () => {
  test("sets have the prescribed reps and last time's weight", () => {
    assert.equal(setsOf(plain()), '60×5 60×5 60×5');
  });

  test('a changed weight carries forwards, past neither a done set nor a pyramid', () => {
    assert.equal(setsOf(type(plain(), 'a:2', '62,5')), '60×5 62.5×5 62.5×5');
    assert.equal(setsOf(type(toggleSet(plain(), 'a:3', start), 'a:1', 70)), '70×5 70×5 60×5');
    const perSet = [60, 70, 80].map((weightKg) => ({ weightKg }));
    assert.equal(setsOf(type(begin({ perSet }), 'a:1', 65)), '65×5 70×5 80×5');
  });

  test("correcting a done set's weight keeps its reps, and the sets before it", () => {
    const done = ['a:1', 'a:2', 'a:3'].reduce(
      (each, id) => toggleSet(each, id, start),
      type(plain(), 'a:3', 4, 'reps'),
    );
    assert.equal(setsOf(type(done, 'a:3', 62.5)), '60×5 60×5 62.5×4');
  });

  test('warm-ups and drops follow the working weight, and only drops work a muscle', () => {
    const workout = type(begin({ sets: 1, warmupSets: 3, dropSets: 1 }), 'a:1', 100);
    assert.equal(setsOf(workout), '40×5 60×5 80×3 100×5 80×5');
    const log = toLog(
      ['a:w1', 'a:1', 'a:d1'].reduce((each, id) => toggleSet(each, id, start), workout),
      start,
    );
    assert.deepEqual(setsPerMuscle([log], new Map([['squat', squat]])), [
      { muscle: 'quads', sets: 2 },
      { muscle: 'glutes', sets: 1 },
    ]);
    assert.partialDeepStrictEqual(loggedExercises(fromLog(log, () => undefined)), log.exercises);
    assert.partialDeepStrictEqual(validate(prescription, itemOf(log.exercises[0])), {
      sets: 1,
      warmupSets: 1,
      dropSets: 1,
    });
  });

  test('an unreadable or wild value cannot be ticked, nor slipped into a ticked set', () => {
    for (const typed of ['6000', '-40', 'abc', '650']) {
      const workout = type(plain(), 'a:3', typed);
      assert.equal(toggleSet(workout, 'a:3', start), workout);
      assert.ok(exerciseToCorrect(type(toggleSet(plain(), 'a:3', start), 'a:3', typed)));
    }
    assert.match(setsOf(type(plain(), 'a:1', '6000')), / 60×5 60×5$/);
  });

  test("a workout finished the next day is Monday's, and ends at Monday's last set", () => {
    const monday = toggleSet(toggleSet(plain(), 'a:1', after(60)), 'a:2', after(240));
    const tuesday = after(14 * 3600);
    for (const workout of [monday, toggleSet(monday, 'a:3', tuesday)]) {
      assert.partialDeepStrictEqual(toLog(workout, tuesday), {
        date: '2027-03-01',
        endedAt: '2027-03-01T19:04:00.000Z',
        scheduledWorkoutId: 'monday',
      });
    }
    assert.equal(toLog(monday, tuesday).exercises[0].sets.length, 2);
  });

  test('a swap keeps the done sets, and hands over the rest without their weight', () => {
    const swapped = swapExercise(toggleSet(begin({ weightKg: 100 }), 'a:1', start), 'a', 'b', {
      exercise: { ...squat, id: 'lunge' },
      rack,
    });
    assert.deepEqual([setsOf(swapped), setsOf(swapped, 1)], ['100×5', 'undefined×5 undefined×5']);
  });
});

/** A log of sets written as "w20×10 100×5", where w marks a warm-up. */
function logOf(title, written, daysAgo = 1) {
  const sets = written.split(' ').map((set, nth) => {
    const [weightKg, reps] = set.replace('w', '').split('×').map(Number);
    return { id: `${nth}`, kind: set.startsWith('w') ? 'warmup' : undefined, weightKg, reps };
  });
  const startedAt = after(-daysAgo * 86_400);
  const exercises = [{ ...squat, id: 'a', exerciseId: 'squat', sets }];
  return { id: title, title, startedAt, date: startedAt.slice(0, 10), exercises };
}

describe("a lifter's own ways", () => {
  const heavy = { targetReps: 3, warmupSets: 2 };
  const legs = logOf('Legs', 'w20×10 w140×2 190×3 170×3 170×3', 7);

  test('their warm-ups come back, and a heavier top set leaves the back-off sets alone', () => {
    const workout = type(begin(heavy, { logs: [legs] }), 'a:1', 195);
    assert.equal(setsOf(workout), '20×10 140×2 195×3 170×3 170×3');
    assert.match(setsOf(type(workout, 'a:2', 175)), /195×3 175×3 175×3$/);
  });

  test("warm-ups follow today's weight if they were never chosen, or would be heavier than it", () => {
    for (const log of [legs, logOf('Legs', 'w20×5 w40×3 50×3')]) {
      const workout = begin({ ...heavy, sets: 1, weightKg: 100 }, { logs: [log] });
      assert.equal(setsOf(workout), '40×5 80×3 100×3');
    }
  });

  test("a heavy day starts from the last heavy day's weights, not a light day's in between", () => {
    const between = (sets, earlier = legs) =>
      setsOf(begin({ targetReps: 3 }, { logs: [earlier, logOf('Other', sets)] }));
    assert.equal(between('120×8'), '190×3 170×3 170×3');
    assert.equal(between('192.5×3'), '192.5×3 192.5×3 192.5×3');
    assert.equal(between('120×8', logOf('Legs', '60×3', 400)), '120×3 120×3 120×3');
  });

  test('warm-ups that were passed over are not counted as left to do', () => {
    assert.deepEqual(progressOf(toggleSet(begin(heavy), 'a:w1', start)), { done: 1, total: 5 });
    assert.deepEqual(progressOf(toggleSet(begin(heavy), 'a:1', start)), { done: 1, total: 3 });
  });

  test('a routine takes a changed rest, and keeps its RPE and what was left out', () => {
    const workout = toggleSet(begin([{}, { rpe: 8 }]), 'b:1', start);
    const items = workout.exercises.map((each) => each.prescription);
    assert.equal(itemsAfter({ items }, toLog(workout, start)), undefined);
    const log = toLog(represcribe(workout, 'b', { restSeconds: 240 }), start);
    assert.partialDeepStrictEqual(itemsAfter({ items }, log), [
      { id: 'a', restSeconds: 90 },
      { id: 'b', sets: 3, rpe: 8, restSeconds: 240 },
    ]);
  });
});

describe('proposed loads', () => {
  const progression = { rule: 'load', stepKg: 2.5, backOff: { afterMisses: 2, percent: 10 } };
  const range = { targetReps: 8, maxReps: 10, progression: { rule: 'reps', stepKg: 2.5 } };
  const assisted = { exercise: { ...squat, load: 'assisted', equipment: 'machine' } };
  const miss = [100, 5, 5, 4];
  const cases = [
    ['success adds load', { progression }, [[100, 5, 5, 5]], '102.5×5', 'moreLoad'],
    ['a miss repeats it', { progression }, [miss], '100×5', 'repeat'],
    ['so does a set left out', { progression }, [[100, 5, 5]], '100×5', 'repeat'],
    ['two misses back off', { progression }, [miss, miss], '90×5', 'backOff'],
    ['and the count starts again', { progression }, [miss, miss, [90, 5, 5, 4]], '90×5', 'repeat'],
    [
      'a stated weight is only the start',
      { progression, weightKg: 40 },
      [[50, 5, 5, 5]],
      '52.5×5',
      'moreLoad',
    ],
    ['a range adds reps', range, [[60, 8, 8, 8]], '60×9', 'moreReps'],
    ['and then load', range, [[60, 10, 10, 10]], '62.5×8', 'moreLoad'],
    ['help goes down', { progression }, [[35, 5, 5, 5]], '32.5×5', 'lessHelp', assisted],
    ['the same RPE is the same weight', { rpe: 8 }, [[61, 5]], '61×5', 'byRpe'],
    [
      '75 % of a training max',
      { percentOfMax: 75 },
      [miss],
      '107.5×5',
      'ofTrainingMax',
      { trainingMaxKg: 142 },
    ],
    ['or of an estimated 116.7 kg', { percentOfMax: 75 }, [miss], '87.5×5', 'ofEstimatedMax'],
    ['or of nothing', { percentOfMax: 75 }, [], 'undefined×5', 'noMax'],
  ];
  for (const [name, item, history, first, reason, standing] of cases) {
    test(name, () => {
      const workout = beginAfter(item, history, standing);
      assert.deepEqual([setsOf(workout).split(' ')[0], reasonOf(workout)], [first, reason]);
    });
  }

  test("a coach's 100 kg is 220 lb", () => {
    const [{ sets }] = begin({ weightKg: 100 }, { rack: USUAL_RACKS.imperial }).exercises;
    assert.equal(toShown(sets[0].values.weightKg, 'lb'), 220);
  });
});

describe('the clock', () => {
  test('a rest is right however long the app was away', () => {
    const { countdown } = toggleSet(plain(), 'a:1', start);
    assert.deepEqual(
      [0, 60, 120].map((seconds) => secondsLeft(countdown, after(seconds))),
      [90, 30, 0],
    );
  });

  test('a 45 s plank ticked at 70 s lasted 45, and one ticked at 20 s lasted 20', () => {
    const holding = timeSet(begin(timed), 'a:1', start);
    assert.equal(holding.countdown.endsAt, after(45));
    assert.deepEqual(
      [70, 20].map(
        (at) => toggleSet(holding, 'a:1', after(at)).exercises[0].sets[0].values.seconds,
      ),
      [45, 20],
    );
  });

  test('an EMOM starts each set on the minute', () => {
    const emom = { sets: 2, everySeconds: 60, group: 'a' };
    let workout = followAlong(begin([emom, { ...emom, ...timed }]), start);
    const steps = [10, 70, 115, 130].map((at) => {
      workout = catchUp(workout, after(at));
      const { phase, setId, seconds } = workout.countdown;
      return `${phase} ${setId} ${seconds}`;
    });
    assert.deepEqual(steps, ['work a:1 60', 'work b:1 45', 'rest a:2 15', 'work a:2 60']);
  });

  test('following along pauses after an absence, and logs nothing that was not begun', () => {
    const workout = catchUp(followAlong(begin(timed), start), after(3600));
    assert.equal(progressOf(workout).done, 0);
    assert.equal(secondsLeft(workout.countdown, after(7200)), 45);
  });
});
