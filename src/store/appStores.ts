import type { StoreApi } from 'zustand/vanilla';

import type { AppEventListener } from './appEvent';
import { type BluetoothPairingStore, createBluetoothPairingStore } from './bluetoothPairingStore';
import { connectMidiRouting } from './connectMidiRouting';
import { createDataStores, type DataStores } from './dataStores';
import { type EntitlementState, loadEntitlementStore } from './entitlementStore';
import { createMidiOutputStore, type MidiOutputStore } from './midiOutputStore';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { loadSettingsStore, type SettingsState } from './settingsStore';
import { createPlayback, type Playback } from '../playback/playback';
import type { PlaybackEvent } from '../playback/playbackEvent';
import type { Services } from '../services/services';

export interface AppStores extends DataStores {
  settingsStore: StoreApi<SettingsState>;
  entitlementStore: StoreApi<EntitlementState>;
  midiOutputStore: MidiOutputStore;
  bluetoothPairingStore: BluetoothPairingStore;
  playbackStore: PlaybackStore;
  playback: Playback;
}

/** Waits for local storage only. The app store and the MIDI service answer after launch. */
export async function loadAppStores(
  services: Services,
  onEvent: AppEventListener,
): Promise<AppStores> {
  const { audio, midiOut, keyValueStorage } = services;
  const onStorageError = (error: unknown): void => onEvent({ type: 'settingsSaveFailed', error });

  const [dataStores, settingsStore, entitlementStore] = await Promise.all([
    createDataStores(services.openSqlDatabase, () => new Date()),
    loadSettingsStore(keyValueStorage, onStorageError),
    loadEntitlementStore(services),
  ]);

  function handlePlaybackEvent(event: PlaybackEvent): void {
    const { song, setCursor } = dataStores.songEditorStore.getState();
    if (event.type === 'durationLimitReached' && event.songId === song?.id) {
      setCursor({ sectionId: event.sectionId, cardId: event.cardId });
    }
    onEvent(event);
  }

  const playback = createPlayback({ audio, midiOut, onEvent: handlePlaybackEvent });
  const midiOutputStore = createMidiOutputStore({
    midiOut,
    keyValueStorage,
    onStorageError,
    onOutputLost: () => onEvent({ type: 'midiOutputLost' }),
  });
  connectMidiRouting({ midiOutputStore, settingsStore, playback, onEvent });
  void midiOutputStore.getState().loadOutputs();
  void entitlementStore.getState().refreshEntitlement();

  return {
    ...dataStores,
    settingsStore,
    entitlementStore,
    midiOutputStore,
    bluetoothPairingStore: createBluetoothPairingStore(midiOut.bluetooth),
    playbackStore: createPlaybackStore(playback),
    playback,
  };
}
