import type { BestKind } from '@coached/domain/achievements/record';
import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '../units/use-amounts.ts';

const DIMENSIONS = {
  maxWeight: 'weight',
  estOneRepMax: 'weight',
  maxReps: 'reps',
  longestTime: 'duration',
} as const;

interface BestWords {
  kind(kind: BestKind, exercise: ExerciseKind): string;
  value(kind: BestKind, value: number): string;
}

export function useBestWords(): BestWords {
  const { t } = useTranslation();
  const amounts = useAmounts();
  return {
    kind: (kind, { load }) =>
      t(`achievements.kinds.${kind === 'maxWeight' && load === 'assisted' ? 'leastHelp' : kind}`),
    value: (kind, value) => amounts.full(value, DIMENSIONS[kind], kind === 'estOneRepMax' ? 1 : 2),
  };
}
