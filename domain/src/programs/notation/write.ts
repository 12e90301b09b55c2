import { compact, pick, uniq } from 'es-toolkit';
import { formatClock } from '../../units/clock.ts';
import { toShown, unitOf, type UnitSystem } from '../../units/units.ts';
import { withDifference } from '../merge.ts';
import { type Prescription, type SetTarget, setTargets } from '../prescription.ts';
import { readPrescription, type Typed } from './read.ts';

function timeText(seconds: number): string {
  return seconds < 120 ? `${seconds}s` : formatClock(seconds);
}

function amountText({ targetReps, maxReps, targetSeconds, targetMeters }: SetTarget): string {
  if (targetReps) return uniq(compact([targetReps, maxReps])).join('-');
  if (targetMeters) return `${Math.round(targetMeters)}m`;
  return targetSeconds ? timeText(targetSeconds) : '';
}

/** One value where all sets share it, and otherwise each set's. Nothing unless all have one. */
function listed(values: (string | number | undefined)[]): string {
  if (values.some((value) => value === undefined || value === '')) return '';
  return (uniq(values).length === 1 ? uniq(values) : values).join('/');
}

/** A prescription in the notation that `readPrescription` reads. */
export function writePrescription(item: Prescription, system: UnitSystem): string {
  const targets = setTargets(item);
  const unit = unitOf('weight', system);
  const amounts = listed(targets.map(amountText));
  const open = item.amrap === 'all' && amounts === '1' ? 'max' : `${amounts}+`;
  const weights = listed(targets.map(({ weightKg }) => weightKg && toShown(weightKg, unit)));
  const percents = listed(targets.map(({ percentOfMax }) => percentOfMax));
  const efforts = listed(targets.map(({ rpe }) => rpe));
  return compact([
    amounts
      ? `${item.sets}×${item.amrap && targets.at(-1)?.targetReps ? open : amounts}`
      : `${item.sets} sets`,
    weights && weights + unit,
    percents && `${percents}%`,
    efforts && `RPE${efforts}`,
    item.perSide && 'each side',
    item.toFailure && `${item.toFailure === 'last' ? 'last ' : ''}to failure`,
    item.tempo && `tempo ${item.tempo}`,
    item.everySeconds
      ? `every ${timeText(item.everySeconds)}`
      : `rest ${timeText(item.restSeconds)}`,
  ]).join(' ');
}

/** Changes only what the new notation changes, so that whatever it cannot say is kept. */
export function retyped(item: Prescription, typed: Typed, system: UnitSystem): Prescription {
  const before = readPrescription(writePrescription(item, system), system).typed ?? {};
  return { ...pick(item, ['sets', 'restSeconds']), ...withDifference(item, before, typed) };
}
