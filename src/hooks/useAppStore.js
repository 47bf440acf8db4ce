import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export function useAppStore(selector) {
  return useStore(useContext(StoreContext), selector);
}

export function useAppData() {
  return useAppStore(state => state.appData);
}

export function useActions() {
  return useAppStore(state => state.actions);
}

/** Runs `query(appData)` once, on mount, so a form or sheet does not change while it closes. */
export function useInitialQuery(query) {
  const store = useContext(StoreContext);
  const [result] = useState(() => query(store.getState().appData));
  return result;
}
