import type { Exercise } from '@coached/domain/exercises/exercise';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';

export function useExerciseFacts(): (exercise: Exercise) => string {
  const { t } = useTranslation();
  return ({ equipment, muscleGroups }) =>
    facts(
      t(`exercises.equipment.${equipment}`),
      ...muscleGroups.map((muscle) => t(`exercises.muscles.${muscle}`)),
    );
}
