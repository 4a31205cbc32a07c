import { createContext, use } from 'react';

import type { AppContext } from '@/application/appContext';

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = use(ReactAppContext);
  if (!context) throw new Error('useAppContext was called outside an AppContextProvider.');
  return context;
}
