import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';

/** Gives the ref for a screen's outermost view. A phone moves its screen reader to a new screen by itself. */
export function useScreenFocus(_title: string | undefined): Ref<ComponentRef<typeof View>> {
  return null;
}
