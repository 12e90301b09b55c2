import { activityOn } from '@coached/domain/activity/activity';
import { mayCheck } from '@coached/domain/habits/check';
import type { HabitStanding } from '@coached/domain/habits/standing';
import type { Day } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePerson } from '../accounts/person.tsx';
import { useActivityWords } from '../activity/use-activity-words.ts';
import { useRows } from '../sync/use-rows.ts';
import { CheckMark } from '../ui/check-mark.tsx';
import { Touchable } from '../ui/elements';
import { Stack } from '../ui/layout.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useFirstScreen } from '../ui/use-first-screen.ts';
import { StreakCount } from './streak.tsx';
import { useTicking } from './use-ticking.tsx';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 4 },
});

/** A check box for each of these habits on one day. */
export function CheckList({
  habits,
  day,
}: {
  habits: readonly HabitStanding[];
  day: Day;
}): ReactNode {
  const { scope, today, isViewer } = usePerson();
  const activity = useRows(scope, 'dailyActivities');
  const words = useActivityWords();
  const { toggle, celebration } = useTicking();
  return (
    <Stack gap={0}>
      {useFirstScreen(habits, 14).map((habit) => {
        const { id, title, goal, doneDays, streak } = habit;
        const reported = goal && activityOn(activity, day, goal.metric);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={doneDays.has(day)}
            disabled={!isViewer || !mayCheck(day, today)}
            style={styles.row}
            onPress={() => toggle(habit, day)}
          >
            <CheckMark checked={doneDays.has(day)} />
            <Stack gap={0} grow>
              <Text>{title}</Text>
              {goal && reported != null && <Caption>{words(goal.metric, reported)}</Caption>}
            </Stack>
            <StreakCount count={streak.current} />
          </Touchable>
        );
      })}
      {celebration}
    </Stack>
  );
}
