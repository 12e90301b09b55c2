import { accounts } from '../accounts/strings.ts';
import { achievements } from '../achievements/strings.ts';
import { chat } from '../chat/strings.ts';
import { coaching } from '../coaching/strings.ts';
import { form, problems } from '../contract/strings.ts';
import { dashboard } from '../dashboard/strings.ts';
import { exercises } from '../exercises/strings.ts';
import { media } from '../media/strings.ts';
import { notifications } from '../notifications/strings.ts';
import { programs } from '../programs/strings.ts';
import { progress } from '../progress/strings.ts';
import { settings } from '../settings/strings.ts';
import { sync } from '../sync/strings.ts';
import { today } from '../today/strings.ts';
import { units } from '../units/strings.ts';
import { workouts } from '../workouts/strings.ts';
import { app } from './app.ts';

export const english = {
  accounts,
  achievements,
  app,
  chat,
  coaching,
  dashboard,
  exercises,
  form,
  media,
  notifications,
  problems,
  programs,
  progress,
  settings,
  sync,
  today,
  units,
  workouts,
};
