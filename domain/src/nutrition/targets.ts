import { clamp } from 'es-toolkit';
import type { Goal } from '../accounts/profile.ts';
import type { Day } from '../time/day.ts';
import { KCAL_PER_GRAM, type Macros } from './macros.ts';
import type { NutritionProfile } from './profile.ts';

type Body = Pick<
  NutritionProfile,
  'heightCm' | 'weightKg' | 'birthYear' | 'sex' | 'activity' | 'pregnant'
>;

const BY_SEX = {
  female: { constant: -161, floorKcal: 1200 },
  male: { constant: 5, floorKcal: 1500 },
  unstated: { constant: -78, floorKcal: 1500 },
};

const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
  extreme: 1.9,
};

const BY_GOAL: Record<Goal, { energy: number; proteinPerKg: number }> = {
  fatLoss: { energy: 0.8, proteinPerKg: 1.8 },
  muscle: { energy: 1.1, proteinPerKg: 1.8 },
  strength: { energy: 1, proteinPerKg: 1.6 },
  endurance: { energy: 1, proteinPerKg: 1.4 },
  mobility: { energy: 1, proteinPerKg: 1.2 },
  general: { energy: 1, proteinPerKg: 1.2 },
};

const MAX_DEFICIT_KCAL = 750;
const UNDERWEIGHT_BMI = 18.5;
const ADULT_YEARS = 18;
const PROTEIN_SHARE = { min: 0.15, max: 0.3 };
const FAT_SHARE = 0.3;

export interface TargetProposal {
  targets: Macros;
  /** Why a goal of losing fat was given no deficit. */
  noDeficit?: 'young' | 'underweight' | 'pregnant';
}

function reasonAgainstDeficit(
  { pregnant, weightKg, heightCm }: Body,
  turnsThisYear: number,
): TargetProposal['noDeficit'] {
  if (pregnant) return 'pregnant';
  // Someone who turns 18 this year may not have yet.
  if (turnsThisYear <= ADULT_YEARS) return 'young';
  return weightKg / (heightCm / 100) ** 2 < UNDERWEIGHT_BMI ? 'underweight' : undefined;
}

/** Gives 30 % of the energy to fat, and what the protein leaves to carbohydrate. */
export function splitEnergy(kcal: number, proteinG: number): Macros {
  const fatG = Math.round((kcal * FAT_SHARE) / KCAL_PER_GRAM.fatG);
  const leftKcal = kcal - proteinG * KCAL_PER_GRAM.proteinG - fatG * KCAL_PER_GRAM.fatG;
  return { kcal, proteinG, fatG, carbsG: Math.round(leftKcal / KCAL_PER_GRAM.carbsG) };
}

/** Daily targets from the Mifflin–St Jeor equation for energy at rest. */
export function proposeTargets(body: Body, goal: Goal | null, today: Day): TargetProposal {
  const { constant, floorKcal } = BY_SEX[body.sex];
  const { energy, proteinPerKg } = BY_GOAL[goal ?? 'general'];
  const years = Number(today.slice(0, 4)) - body.birthYear;
  const restingKcal = 10 * body.weightKg + 6.25 * body.heightCm - 5 * years + constant;
  const upkeepKcal = restingKcal * ACTIVITY_FACTORS[body.activity];
  const noDeficit = energy < 1 ? reasonAgainstDeficit(body, years) : undefined;
  const wantedKcal = noDeficit ? upkeepKcal : upkeepKcal * energy;
  const kcal =
    Math.ceil(Math.max(wantedKcal, upkeepKcal - MAX_DEFICIT_KCAL, restingKcal, floorKcal) / 10) *
    10;
  const share = clamp(
    (body.weightKg * proteinPerKg * KCAL_PER_GRAM.proteinG) / kcal,
    PROTEIN_SHARE.min,
    PROTEIN_SHARE.max,
  );
  return {
    targets: splitEnergy(kcal, Math.round((kcal * share) / KCAL_PER_GRAM.proteinG)),
    noDeficit,
  };
}
