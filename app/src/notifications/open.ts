import { faultIn } from '@coached/domain/contract/validate';
import { type Subject, subject as subjectSchema } from '@coached/domain/notifications/notification';
import { ALL_HABITS } from '@coached/domain/reminders/items';
import { useEffect } from 'react';
import { type Go, useGo } from '../navigation/use-go.ts';
import { useActingAs } from '../navigation/use-role.ts';
import { usePlatform } from '../platform/platform.ts';

const OPENERS: Record<Subject['kind'], (go: Go, id: string) => void> = {
  workout: (go, workoutId) => go.instead('PlannedWorkout', { workoutId }),
  meal: (go) => go.toTab('Today'),
  habit: (go, habitId) =>
    habitId === ALL_HABITS ? go.instead('Habits') : go.instead('Habit', { habitId }),
  checkIn: (go, checkInId) => go.instead('CheckIn', { checkInId }),
  measure: (go) => go.toTab('Progress', { section: 'measurements' }),
  message: (go, threadId) => go.instead('Thread', { threadId }),
  reply: (go, postId) => go.instead('Post', { postId }),
  rest(go) {
    go.toTab('Today');
    go.to('Player');
  },
};

/** A screen only in name: it gives way to the one that a notification is about. */
export function OpenScreen({ kind, id }: Subject): null {
  const go = useGo();
  useActingAs(kind === 'message' || kind === 'reply' ? undefined : 'client');
  useEffect(
    () => (faultIn(subjectSchema, { kind, id }) ? go.back() : OPENERS[kind](go, id)),
    [go, kind, id],
  );
  return null;
}

export function useOpenOnTap(): void {
  const go = useGo();
  const { notifications } = usePlatform();
  useEffect(() => notifications?.onOpen((subject) => go.to('Open', subject)), [go, notifications]);
}
