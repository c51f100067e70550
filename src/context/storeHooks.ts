import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../utils/device/services';
import type { Settings } from '../utils/storage/settings';
import type { AppStores } from './appStores';
import type { DraftState } from './draftStore';
import type { EntitlementState } from './entitlementStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores was called outside AppStoresContext');
  }
  return stores;
}

export function useServices(): Services {
  return useAppStores().services;
}

export function useSettings(): Settings {
  return useStore(useAppStores().settings, state => state.settings);
}

export function useDrafts<Selection>(select: (state: DraftState) => Selection): Selection {
  return useStore(useAppStores().drafts, select);
}

export function useEntitlement<Selection>(
  select: (state: EntitlementState) => Selection,
): Selection {
  return useStore(useAppStores().entitlement, select);
}

export function useHasPro(): boolean {
  return useEntitlement(state => state.hasPro);
}

export function useShowMessage(): (text: string) => void {
  return useAppStores().messages.getState().showMessage;
}
