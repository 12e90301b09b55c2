import { type Context, createContext, use } from 'react';

/** A context that has no sensible default, and the hook that reads it. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useRequired(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`There is no ${name} above this component`);
    return value;
  }
  return [context, useRequired];
}
