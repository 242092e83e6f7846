import { createContext, use, type Context } from 'react';
import type { Bootstrap } from '../api/generatedApi';
import type { Adapters } from './adapters';
import type { Runtime } from './runtime';
import type { UserSession } from './UserSession';

export const RuntimeContext = createContext<Runtime | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);
export const BootstrapContext = createContext<Bootstrap | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}

export function useBootstrap(): Bootstrap {
  return useRequiredContext(BootstrapContext, 'BootstrapContext');
}
