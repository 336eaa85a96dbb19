import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${providerName} is missing above this component`);
  }
  return value;
}
