import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

export function useServices() {
  return useContext(RuntimeContext).services;
}

export function useActions() {
  return useContext(RuntimeContext).actions;
}

/** Subscribes to `selector(state)`, which must return the same reference for the same state. */
export function useAppStore(selector) {
  return useStore(useContext(RuntimeContext).store, selector);
}

/** Returns the store, for a handler that reads the state after calling an action. */
export function useStoreApi() {
  return useContext(RuntimeContext).store;
}
