import { useStore } from 'zustand';
import type { StoreStates } from '../store/stores';
import { useServices } from './useServices';

/** Renders again only when the selected value changes, so select a primitive where possible. */
export function useAppStore<Name extends keyof StoreStates, Selected>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  return useStore(useServices().stores[storeName], selector);
}
