import { type Context, createContext, use } from 'react';

/** Returns a context and a hook that reads it, which throws outside `providerName`. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`component is not inside ${providerName}`);
    return value;
  }

  return [context, useRequiredContext];
}
