import { currentExercise } from '@coached/domain/workouts/running/order';
import { clamp } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';
import { useBlockTags } from '../../programs/use-block-tags.ts';
import { Empty } from '../../ui/empty.tsx';
import type { Scroller } from '../../ui/keyboard';
import { Section } from '../../ui/screen.tsx';
import { useFirstScreen, useHasPainted } from '../../ui/use-first-screen.ts';
import { AddExercise } from './choose-exercise.tsx';
import { ClosedExercise } from './closed-exercise.tsx';
import { OpenExercise } from './open-exercise.tsx';
import { RevealContext, useReveal } from './use-reveal.ts';
import { useWorkout } from './use-workout.ts';

/** Leaves the exercise before the open one in sight. */
const LEAD_IN = 80;
/** About what the video takes, and what the header and the rest bar take together. */
const VIDEO_HEIGHT = 200;
const BARS_HEIGHT = 200;

export function ExerciseList({
  header,
  footer,
}: {
  header?: ReactNode;
  footer: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const scroll = useRef<Scroller>(null);
  const [reveal, scrolling] = useReveal(scroll);
  const opened = useRef<string[]>([]);
  const items =
    useWorkout(({ exercises }) => exercises.map(({ prescription }) => prescription)) ?? [];
  const openId = useWorkout((workout) => currentExercise(workout)?.prescription.id);
  const tags = useBlockTags(items);

  const room = useWindowDimensions().height - BARS_HEIGHT;

  // On coming back to an exercise, as in a superset, its sets matter more than its video.
  function bringIntoSight({ y, height }: LayoutRectangle, id: string, isFirst: boolean): void {
    if (opened.current.at(-1) === id) return;
    const lead = isFirst ? y : LEAD_IN;
    const past = opened.current.includes(id) ? clamp(height - room, -lead, VIDEO_HEIGHT) : -lead;
    scroll.current?.scrollTo({ y: Math.max(0, y + past), animated: false });
    opened.current.push(id);
  }

  return (
    <Section ref={scroll} {...scrolling}>
      {header}
      {items.length === 0 && (
        <Empty
          icon={Dumbbell}
          title={t('workouts.player.empty')}
          text={t('workouts.player.emptyHint')}
        />
      )}
      {useFirstScreen(items, items.findIndex(({ id }) => id === openId) + 1).map(({ id }, index) =>
        id === openId ? (
          <View
            key={id}
            onLayout={({ nativeEvent }) => bringIntoSight(nativeEvent.layout, id, index === 0)}
          >
            <RevealContext value={reveal}>
              <OpenExercise itemId={id} tag={tags.get(id)} />
            </RevealContext>
          </View>
        ) : (
          <ClosedExercise key={id} itemId={id} tag={tags.get(id)?.label} />
        ),
      )}
      {useHasPainted() && (
        <>
          <AddExercise count={items.length} />
          {footer}
        </>
      )}
    </Section>
  );
}
