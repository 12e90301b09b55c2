import { currentExercise } from '@coached/domain/workouts/running/order';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBlockTags } from '../../programs/use-block-tags.ts';
import { Empty } from '../../ui/empty.tsx';
import type { Scroller } from '../../ui/keyboard';
import { Section } from '../../ui/screen.tsx';
import { AddExercise } from './choose-exercise.tsx';
import { ClosedExercise } from './closed-exercise.tsx';
import { OpenExercise } from './open-exercise.tsx';
import { useWorkout } from './use-workout.ts';

/** Leaves the exercise before the open one in sight. */
const LEAD_IN = 80;

export function ExerciseList({
  header,
  footer,
}: {
  header?: ReactNode;
  footer: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const scroll = useRef<Scroller>(null);
  const scrolledTo = useRef<string>(undefined);
  const items =
    useWorkout(({ exercises }) => exercises.map(({ prescription }) => prescription)) ?? [];
  const openId = useWorkout((workout) => currentExercise(workout)?.prescription.id);
  const tags = useBlockTags(items);

  function bringIntoSight(y: number): void {
    if (scrolledTo.current !== openId)
      scroll.current?.scrollTo({ y: Math.max(0, y - LEAD_IN), animated: false });
    scrolledTo.current = openId;
  }

  return (
    <Section ref={scroll}>
      {header}
      {items.length === 0 && (
        <Empty
          icon={Dumbbell}
          title={t('workouts.player.empty')}
          text={t('workouts.player.emptyHint')}
        />
      )}
      {items.map(({ id }, index) =>
        id === openId ? (
          <View
            key={id}
            onLayout={({ nativeEvent }) => bringIntoSight(index === 0 ? 0 : nativeEvent.layout.y)}
          >
            <OpenExercise itemId={id} tag={tags.get(id)} />
          </View>
        ) : (
          <ClosedExercise key={id} itemId={id} tag={tags.get(id)?.label} />
        ),
      )}
      <AddExercise count={items.length} />
      {footer}
    </Section>
  );
}
