import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { AppStores } from '../store/appStores';

export const StoresContext = createContext<AppStores | null>(null);

/** For event handlers, which read with `getState()`. Rendering uses the selector hooks below. */
export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

type SelectorHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createSelectorHook<State>(
  getStore: (stores: AppStores) => StoreApi<State>,
): SelectorHook<State> {
  return function useSelectedState(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useSettings = createSelectorHook((stores) => stores.settingsStore);
export const useEntitlement = createSelectorHook((stores) => stores.entitlementStore);
export const useVoicings = createSelectorHook((stores) => stores.voicingStore);
export const usePads = createSelectorHook((stores) => stores.padStore);
export const useSongList = createSelectorHook((stores) => stores.songListStore);
export const useSongEditor = createSelectorHook((stores) => stores.songEditorStore);
export const useMidiOutputs = createSelectorHook((stores) => stores.midiOutputStore);
export const useBluetoothPairing = createSelectorHook((stores) => stores.bluetoothPairingStore);
export const usePlaybackState = createSelectorHook((stores) => stores.playbackStore);

export function useIsPro(): boolean {
  return useEntitlement((state) => state.isPro);
}
