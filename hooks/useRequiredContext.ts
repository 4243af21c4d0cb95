import { use, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
