import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);

export const useDevice = () => useServices().device;

/** `{ confirm, notify }`: a question in a dialog, and a passing notice. */
export const usePrompts = () => useServices().prompts;

export function usePreference(name) {
  const { preferences } = useServices();
  const value = useStore(preferences.store, (chosen) => chosen[name]);
  return [value, (next) => preferences.set({ [name]: next })];
}
