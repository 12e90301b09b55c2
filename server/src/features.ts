import { accounts } from './accounts/feature.ts';
import { chat } from './chat/feature.ts';
import { checkIns } from './checkins/feature.ts';
import { coaching } from './coaching/feature.ts';
import { communities } from './communities/feature.ts';
import { dashboard } from './dashboard/feature.ts';
import { devices } from './devices/feature.ts';
import { exercises } from './exercises/feature.ts';
import type { Feature } from './feature.ts';
import { habits } from './habits/feature.ts';
import { http } from './http/feature.ts';
import { jobs } from './jobs/feature.ts';
import { media } from './media/feature.ts';
import { monitoring } from './monitoring/feature.ts';
import { notifications } from './notifications/feature.ts';
import { nutrition } from './nutrition/feature.ts';
import { programs } from './programs/feature.ts';
import { reminders } from './reminders/feature.ts';
import { sync } from './sync/feature.ts';
import { transfer } from './transfer/feature.ts';
import { workouts } from './workouts/feature.ts';

export const features: Feature[] = [
  // In alphabetical order.
  accounts,
  chat,
  checkIns,
  coaching,
  communities,
  dashboard,
  devices,
  exercises,
  habits,
  http,
  jobs,
  media,
  monitoring,
  notifications,
  nutrition,
  programs,
  reminders,
  sync,
  transfer,
  workouts,
];
