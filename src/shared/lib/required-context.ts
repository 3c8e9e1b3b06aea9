import { type Context, useContext } from 'react';

/** Returns the value of `context`, and throws outside the provider `providerName`. */
export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook requires an enclosing ${providerName}`);
  return value;
}
