import type { Context } from 'react';
import { createContext, useContext } from 'react';

/** Returns a context and a hook that throws when it is called outside the context's provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }
  return [context, useRequiredContext];
}
