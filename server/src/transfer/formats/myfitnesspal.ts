import { MAX_SETS_PER_EXERCISE } from '@coached/domain/workouts/set';
import { mapValues } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';

const SOURCE = 'myfitnesspal';

export const myFitnessPalMeals: TableFormat = (header) => {
  if (!header.has('date', 'meal', 'calories')) return undefined;
  const [date] = header.takeAll('date', 'meal', 'time');
  const columns = {
    kcal: header.take('calories'),
    proteinG: header.take('protein'),
    carbsG: header.take('carbohydrates', 'carbs'),
    fatG: header.take('fat'),
  };
  return {
    source: SOURCE,
    read: (row, { days }) =>
      days.addFood(
        row.place,
        row.moment(date).date,
        mapValues(columns, (column) => row.number(column)),
      ),
  };
};

export const myFitnessPalExercise: TableFormat = (header) => {
  if (!header.has('date', 'exercise', 'exerciseminutes')) return undefined;
  const [date, exercise, minutes, sets, reps, weight, steps] = [
    'date',
    'exercise',
    'exerciseminutes',
    'sets',
    'repsperset',
    'weight',
    'steps',
  ].map((name) => header.take(name));
  return {
    source: SOURCE,
    read(row, found) {
      const start = row.moment(date);
      const name = row.text(exercise);
      if (/calorie adjustment/i.test(name))
        return found.days.addActivity(
          row.place,
          start.date,
          'steps',
          row.number(steps, { isWhole: true }),
        );

      const times = row.number(sets) ?? 1;
      if (times < 1 || times > MAX_SETS_PER_EXERCISE) return row.skip('outsideLimits', sets);
      const set = row.number(reps)
        ? { reps: row.number(reps), weightKg: row.amount(weight, 'weight') }
        : { seconds: ((row.number(minutes) ?? 0) * 60) / times };
      for (let done = 0; done < times; done += 1)
        found.workouts.addLift(row.place, {
          workout: { start, title: '' },
          exercise: { name },
          set,
        });
    },
  };
};
