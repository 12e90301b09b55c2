import type { HealthStore } from '@coached/client/devices/health-store';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'read-health';
const AT_MOST_EVERY_MINUTES = 60;

const listeners = new Set<() => Promise<void>>();

/** Call it as the bundle loads. `unseen` runs when the system has started the app with no screen. */
export function defineBackgroundTask(unseen: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await Promise.all(
      listeners.size > 0 ? Array.from(listeners, (listener) => listener()) : [unseen()],
    );
    return BackgroundTaskResult.Success;
  });
}

/** Waking by the system's own timetable. */
export const timedWaking: Pick<HealthStore, 'setWaking' | 'onChange'> = {
  setWaking: (isOn) =>
    isOn
      ? registerTaskAsync(TASK, { minimumInterval: AT_MOST_EVERY_MINUTES })
      : unregisterTaskAsync(TASK),
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
