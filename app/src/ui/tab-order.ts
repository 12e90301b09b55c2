import type { ViewProps } from 'react-native';

/** A phone's scrolling views need nothing for it. */
export const SCROLLS_BY_KEYBOARD: Pick<ViewProps, 'tabIndex'> = {};

/** For a radio button or a tab. In a browser, Tab stops at one of a group, and the arrows reach the rest. */
export function tabStop(_isStop: boolean): Pick<ViewProps, 'tabIndex'> {
  return {};
}
