import { minIndex } from 'd3-array';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const STEPS: Record<string, number> = {
  Home: -Infinity,
  End: Infinity,
  ArrowLeft: -1,
  ArrowRight: 1,
  decrement: -1,
  increment: 1,
};

/** Which of these places across a view the finger, the mouse or the arrow keys are on. */
export function useScrub(places: readonly number[]): [index: number | undefined, ViewProps] {
  const [index, setIndex] = useState<number>();
  const leave = (): void => setIndex(undefined);
  const moveTo = (x: number): void => setIndex(minIndex(places, (place) => Math.abs(place - x)));
  const follow = ({ nativeEvent }: GestureResponderEvent): void => moveTo(nativeEvent.locationX);

  function step(name: string): void {
    const last = places.length - 1;
    if (STEPS[name]) setIndex(clamp((index ?? last) + STEPS[name], 0, last));
  }

  return [
    index,
    {
      tabIndex: 0,
      onStartShouldSetResponder: () => true,
      onResponderGrant: follow,
      onResponderMove: follow,
      onResponderRelease: leave,
      onResponderTerminate: leave,
      onPointerMove: ({ nativeEvent }) => moveTo(nativeEvent.offsetX),
      onPointerLeave: leave,
      onBlur: leave,
      onKeyDown: ({ nativeEvent }) => step(nativeEvent.key),
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
    },
  ];
}
