import type { Goal, Level } from '@coached/domain/accounts/profile';
import type { UnitSystem } from '@coached/domain/units/units';
import { deburr } from 'es-toolkit';

// Everyone here is invented.

export interface DemoPerson {
  name: string;
}

export interface DemoClient extends DemoPerson {
  goal: Goal;
  level: Level;
  units?: UnitSystem;
  weightKg: number;
  /** The program that they repeat, if they have one. */
  programId?: string;
  joinedDaysAgo: number;
  /** The chance that they do a scheduled workout. */
  diligence: number;
  /** Scales the weights that they lift. */
  strength: number;
}

export const COACH: DemoPerson = { name: 'Maya Lindqvist' };

/** The first is the client whom the demo signs in as. She has a workout on the demo's first day. */
export const CLIENTS: [DemoClient, ...DemoClient[]] = [
  {
    name: 'Ana Kovač',
    goal: 'strength',
    level: 'beginner',
    weightKg: 74.2,
    programId: 'foundations-of-strength',
    joinedDaysAgo: 126,
    diligence: 0.95,
    strength: 0.65,
  },
  {
    name: 'Ben Okafor',
    goal: 'general',
    level: 'beginner',
    weightKg: 92.5,
    programId: 'home-dumbbells',
    joinedDaysAgo: 107,
    diligence: 0.5,
    strength: 0.9,
  },
  {
    name: 'Chloe Marsh',
    goal: 'endurance',
    level: 'beginner',
    weightKg: 63.1,
    programId: 'first-5k',
    joinedDaysAgo: 58,
    diligence: 0.85,
    strength: 0.5,
  },
  {
    name: 'Dev Patel',
    goal: 'muscle',
    level: 'intermediate',
    weightKg: 77.8,
    programId: 'upper-lower',
    joinedDaysAgo: 80,
    diligence: 0.75,
    strength: 1.1,
  },
  {
    name: 'Eli Sandberg',
    goal: 'strength',
    level: 'advanced',
    weightKg: 101.3,
    programId: 'powerlifting-peak',
    joinedDaysAgo: 115,
    diligence: 1,
    strength: 2,
  },
  {
    name: 'Finn Taylor',
    goal: 'muscle',
    level: 'beginner',
    weightKg: 68.4,
    joinedDaysAgo: 1,
    diligence: 0.8,
    strength: 0.7,
  },
  {
    name: 'Gia Romano',
    goal: 'fatLoss',
    level: 'intermediate',
    weightKg: 70.6,
    programId: 'bodyweight-burn',
    joinedDaysAgo: 6,
    diligence: 1,
    strength: 0.6,
  },
  {
    name: 'Hana Sato',
    goal: 'muscle',
    level: 'intermediate',
    weightKg: 57.9,
    programId: 'upper-lower',
    joinedDaysAgo: 95,
    diligence: 0.9,
    strength: 0.7,
  },
  {
    name: 'Isaac Mensah',
    goal: 'strength',
    level: 'beginner',
    units: 'imperial',
    weightKg: 86.2,
    programId: 'foundations-of-strength',
    joinedDaysAgo: 40,
    diligence: 0.8,
    strength: 1,
  },
  {
    name: 'Júlia Ferreira',
    goal: 'general',
    level: 'beginner',
    weightKg: 66,
    programId: 'home-dumbbells',
    joinedDaysAgo: 73,
    diligence: 0.95,
    strength: 0.55,
  },
  {
    name: 'Karim Haddad',
    goal: 'fatLoss',
    level: 'intermediate',
    weightKg: 98.7,
    programId: 'bodyweight-burn',
    joinedDaysAgo: 66,
    diligence: 0.4,
    strength: 1,
  },
  {
    name: 'Lena Vogel',
    goal: 'endurance',
    level: 'beginner',
    weightKg: 60.3,
    programId: 'first-5k',
    joinedDaysAgo: 24,
    diligence: 0.9,
    strength: 0.5,
  },
];

export function emailOf({ name }: DemoPerson): string {
  return `${deburr(name).toLowerCase().replace(' ', '.')}@example.test`;
}
