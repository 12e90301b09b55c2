import { accounts } from '../accounts/strings.ts';
import { achievements } from '../achievements/strings.ts';
import { activity } from '../activity/strings.ts';
import { chat } from '../chat/strings.ts';
import { checkIns } from '../checkins/strings.ts';
import { coaching } from '../coaching/strings.ts';
import { communities } from '../communities/strings.ts';
import { form, problems } from '../contract/strings.ts';
import { dashboard } from '../dashboard/strings.ts';
import { devices } from '../devices/strings.ts';
import { exercises } from '../exercises/strings.ts';
import { habits } from '../habits/strings.ts';
import { media } from '../media/strings.ts';
import { notifications } from '../notifications/strings.ts';
import { nutrition } from '../nutrition/strings.ts';
import { programs } from '../programs/strings.ts';
import { progress } from '../progress/strings.ts';
import { reminders } from '../reminders/strings.ts';
import { settings } from '../settings/strings.ts';
import { sync } from '../sync/strings.ts';
import { today } from '../today/strings.ts';
import { transfer } from '../transfer/strings.ts';
import { units } from '../units/strings.ts';
import { workouts } from '../workouts/strings.ts';
import { app } from './app.ts';

export const english = {
  accounts,
  achievements,
  activity,
  app,
  chat,
  checkIns,
  coaching,
  communities,
  dashboard,
  devices,
  exercises,
  form,
  habits,
  media,
  notifications,
  nutrition,
  problems,
  programs,
  progress,
  reminders,
  settings,
  sync,
  today,
  transfer,
  units,
  workouts,
};
