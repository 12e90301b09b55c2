import {
  type Prescription,
  type SetTarget,
  setTargets,
} from '@coached/domain/programs/prescription';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { type Amounts, useAmounts } from '../units/use-amounts.ts';

type Target = SetTarget & { amrap?: boolean };

/** "8–10", "5+", "45 s" or "400 m". */
function amountText(
  { targetReps, maxReps, targetSeconds, targetMeters, amrap }: Target,
  amounts: Amounts,
): string {
  const reps = uniq(compact([targetReps, maxReps])).join('–');
  return facts(
    amrap ? `${reps || 1}+` : reps,
    targetSeconds !== undefined && amounts.full(targetSeconds, 'duration'),
    targetMeters !== undefined && amounts.full(targetMeters, 'distance'),
  );
}

/** Writes the loads of some sets, as a span where they differ: "65–85 %". */
function useLoadText(): (targets: readonly SetTarget[]) => string {
  const { t } = useTranslation();
  const amounts = useAmounts();
  return (targets) => {
    function span(field: keyof SetTarget, dimension: 'weight' | 'percent' | 'reps'): string {
      const values = compact(targets.map((target) => target[field]));
      const ends = values.length > 0 ? uniq([Math.min(...values), Math.max(...values)]) : [];
      const amount = ends.map((value) => amounts.bare(value, dimension)).join('–');
      return (
        amount &&
        t(field === 'rpe' ? 'programs.atRpe' : 'units.amount', {
          amount,
          symbol: amounts.symbol(dimension),
        })
      );
    }
    return facts(span('weightKg', 'weight'), span('percentOfMax', 'percent'), span('rpe', 'reps'));
  };
}

/** Writes what is asked of one set: "5+ · 85 %". */
export function useTargetText(): (target: Target) => string {
  const amounts = useAmounts();
  const loadText = useLoadText();
  return (target) => facts(amountText(target, amounts), loadText([target]));
}

/** Writes a prescription as coaches do: "3 × 5 · 60 kg". `full` adds its tempo and rest. */
export function usePrescriptionText(): (item: Prescription, style?: 'short' | 'full') => string {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const loadText = useLoadText();
  return (item, style = 'short') => {
    const { sets, amrap, perSide, tempo, everySeconds, restSeconds } = item;
    const targets = setTargets(item);
    const each = targets.map((target) => amountText(target, amounts));
    const last = amountText({ ...targets.at(-1), amrap: amrap !== undefined }, amounts);
    const uniform = last ? `${sets} × ${last}` : amounts.full(sets, 'sets');
    const scheme = uniq(each).length > 1 ? [...each.slice(0, -1), last].join(' / ') : uniform;
    const short = facts(
      perSide ? t('programs.eachSide', { scheme }) : scheme,
      loadText(targets),
      everySeconds !== undefined &&
        t('programs.every', { time: amounts.full(everySeconds, 'duration') }),
    );
    if (style === 'short') return short;
    return facts(
      short,
      tempo && t('programs.tempo', { tempo }),
      !everySeconds &&
        restSeconds > 0 &&
        t('programs.rest', { time: amounts.full(restSeconds, 'duration') }),
    );
  };
}
