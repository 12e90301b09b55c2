import type { Services } from '@coached/server/services';
import { gatherPeople } from '../accounts/demo.ts';
import { exchangeMessages } from '../chat/demo.ts';
import { answerCheckIns } from '../checkins/demo.ts';
import { gatherCommunities } from '../communities/demo.ts';
import { furnishDesk } from '../dashboard/demo.ts';
import { wearDevices } from '../devices/demo.ts';
import { keepHabits } from '../habits/demo.ts';
import { keepFoodDiaries } from '../nutrition/demo.ts';
import { assignPrograms } from '../programs/demo.ts';
import { recordProgress } from '../progress/demo.ts';
import { logWorkouts } from '../workouts/demo.ts';
import type { Demo, DemoStep } from './step.ts';

const STEPS: DemoStep[] = [
  // A step may build on those before it.
  keepHabits,
  recordProgress,
  assignPrograms,
  logWorkouts,
  keepFoodDiaries,
  wearDevices,
  exchangeMessages,
  gatherCommunities,
  answerCheckIns,
  furnishDesk,
];

/** A coach and a dozen clients, whose history up to today is made through the real rules. */
export async function loadDemo(services: Services, timezone: string): Promise<Demo> {
  const demo = await gatherPeople(services, timezone);
  for (const step of STEPS) await step(demo);
  return demo;
}
