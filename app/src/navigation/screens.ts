import { chatScreens, chatTab, messagesTab } from '../chat/screens.ts';
import { checkInScreens } from '../checkins/screens.ts';
import { coachingScreens } from '../coaching/screens.ts';
import { communitiesTab, communityScreens } from '../communities/screens.ts';
import { clientsTab, dashboardScreens } from '../dashboard/screens.ts';
import { deviceScreens } from '../devices/screens.ts';
import { habitScreens } from '../habits/screens.ts';
import { notificationScreens } from '../notifications/screens.ts';
import { mealPlansTab, mealsTab, nutritionScreens } from '../nutrition/screens.ts';
import { programScreens, programsTab } from '../programs/screens.ts';
import { progressScreens, progressTab } from '../progress/screens.ts';
import { settingsScreens } from '../settings/screens.ts';
import { syncScreens } from '../sync/screens.ts';
import { todayTab } from '../today/screens.ts';
import { transferScreens } from '../transfer/screens.ts';
import { trainTab, workoutScreens } from '../workouts/screens.ts';

/** In the order shown. */
export const tabs = {
  Today: todayTab,
  Train: trainTab,
  Meals: mealsTab,
  Progress: progressTab,
  Chat: chatTab,

  Clients: clientsTab,
  Messages: messagesTab,
  Programs: programsTab,
  MealPlans: mealPlansTab,
  Communities: communitiesTab,
};

/** The screens that open over the tabs. */
export const screens = {
  ...chatScreens,
  ...checkInScreens,
  ...coachingScreens,
  ...communityScreens,
  ...dashboardScreens,
  ...deviceScreens,
  ...habitScreens,
  ...notificationScreens,
  ...nutritionScreens,
  ...programScreens,
  ...progressScreens,
  ...settingsScreens,
  ...syncScreens,
  ...transferScreens,
  ...workoutScreens,
};

export type TabName = keyof typeof tabs;
