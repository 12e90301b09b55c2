import type { Role } from '@coached/domain/accounts/profile';
import type { MessageKey } from '@coached/domain/strings/message';
import type { ReactNode } from 'react';
import type { Glyph } from '../ui/icon.tsx';

/** A place in the app. Its component's props are its parameters, which come from its URL. */
export interface ScreenDefinition<Params = object> {
  path: string;

  /** A function, so that the screen's modules run only when it is opened. */
  getComponent(): { render(params: Params): ReactNode }['render'];
  /** Anyone without this role is told that they have no access. */
  role?: Role;
  /** The tabs that it belongs to, one for each role. The sidebar marks the one that it has. */
  under?: readonly string[];
  /** It takes the whole window, with no sidebar or notices. */
  immersive?: boolean;
}

export interface TabDefinition<Params> extends ScreenDefinition<Params> {
  title: MessageKey;
  role: Role;
  icon: Glyph;
  /** Counts what is unread there. */
  badge?: () => ReactNode;
  /** A browser builds it ahead of its first opening, so it must not keep what it finds as it mounts. */
  builtAhead?: boolean;
}

export function defineScreen<Params = object>(
  screen: ScreenDefinition<Params>,
): ScreenDefinition<Params> {
  return screen;
}

export function defineTab<Params = object>(tab: TabDefinition<Params>): TabDefinition<Params> {
  return tab;
}

/** A screen's name and its parameters, which may be left out if it needs none. */
export type Destination<Definitions> = {
  [Name in keyof Definitions]: Definitions[Name] extends ScreenDefinition<infer Params>
    ? object extends Params
      ? [name: Name, params?: Params & object]
      : [name: Name, params: Params & object]
    : never;
}[keyof Definitions];
