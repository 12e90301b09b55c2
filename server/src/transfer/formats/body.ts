import { BODY_FIELDS, BODY_QUANTITIES, type BodyField } from '@coached/domain/progress/measurement';
import { lowerCase, mapValues, round, words } from 'es-toolkit';
import type { TableFormat } from '../sheets/format.ts';
import { columnNamed, type SheetColumn } from '../sheets/header.ts';
import type { SheetRow } from '../sheets/row.ts';
import { unitNamed } from '../sheets/unit-names.ts';

/** Of a left and a right, the right is kept where a row has both. */
const OTHER_NAMES: Partial<Record<BodyField, string>> = {
  weightKg: 'bodyweight gewicht poids peso',
  bodyFatPct: 'fat bf percentbodyfat korperfett fatmass fettmasse massegrasse',
  waistCm: 'cintura',
  hipCm: 'hips hufte',
  chestCm: 'brust',
  armCm:
    'arms upperarm bicep biceps rightbicep rightarm upperarmright leftbicep leftarm upperarmleft',
  thighCm: 'thighs rightthigh thighright leftthigh thighleft',
};

/** A field is known first by its own name, without the unit. */
export const BODY_NAMES = mapValues(BODY_QUANTITIES, (_, field) => [
  columnNamed(lowerCase(field)).name,
  ...words(OTHER_NAMES[field] ?? ''),
]);

/** Beside any of these, a weight is a load, or somebody else's. */
const NOT_OWN_BODY = /exercise|^reps|^sets?$|^lift|mail|name$|^client/;

export function bodyValue(
  row: SheetRow,
  column: SheetColumn | undefined,
  field: BodyField,
  unit?: string,
): number | undefined {
  const { dimension } = BODY_QUANTITIES[field];
  return dimension === 'weight' || dimension === 'length'
    ? row.amount(column, dimension, unit)
    : row.number(column);
}

function isMass({ name, unit = '' }: SheetColumn): boolean {
  return name.includes('mass') || unitNamed(unit)?.measures === 'weight';
}

/** A date and a column for each measurement: Hevy's, Withings', MyFitnessPal's, or anyone's own. */
export const bodyTable: TableFormat = (header) => {
  const date = header.take('date', 'datum', 'fecha', 'data', 'datetime', 'timestamp', 'day');
  const time = header.take('time');
  const weightUnit = header.take('weightunit', 'unit');
  const columns = mapValues(BODY_NAMES, (names) => header.takeAll(...names));
  const isAboutBody = BODY_FIELDS.some((field) =>
    columns[field].some((column) => field !== 'bodyFatPct' || !isMass(column)),
  );
  if (!date || !isAboutBody || header.columns.some(({ name }) => NOT_OWN_BODY.test(name)))
    return undefined;

  function valueIn(row: SheetRow, field: BodyField): number | undefined {
    // Grams of fat are eaten, not weighed.
    const column = columns[field].find((each) => row.text(each) && each.unit !== 'g');
    if (field !== 'bodyFatPct' || !column || !isMass(column))
      return bodyValue(row, column, field, field === 'weightKg' ? row.text(weightUnit) : '');
    const [fatKg, weightKg] = [row.amount(column, 'weight'), valueIn(row, 'weightKg')];
    return fatKg && weightKg && round((fatKg / weightKg) * 100, 2);
  }

  const app = header.has('leftbicep', 'abdomen') ? 'hevy' : 'spreadsheet';
  return {
    source: columns.bodyFatPct.some(({ name }) => name.includes('mass')) ? 'withings' : app,
    read(row, { days }) {
      const at = row.moment(date, time);
      if (
        !Object.values(columns)
          .flat()
          .some((column) => row.text(column))
      )
        row.skip('empty');
      for (const field of BODY_FIELDS) {
        row.attempt(() => {
          const value = valueIn(row, field);
          if (value) days.measure(row.place, at, field, value);
        });
      }
    },
  };
};
