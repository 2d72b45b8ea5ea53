import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppEventListener } from './appEvent';
import type { MidiOutputStore } from './midiOutputStore';
import type { SettingsState } from './settingsStore';
import type { MidiRouting } from '../playback/midi/midiRouting';
import type { Playback } from '../playback/playback';

interface MidiRoutingDependencies {
  midiOutputStore: MidiOutputStore;
  settingsStore: StoreApi<SettingsState>;
  playback: Pick<Playback, 'setMidiRouting'>;
  onEvent: AppEventListener;
}

/** Keeps playback's routing, and the settings that depend on an active output, up to date. */
export function connectMidiRouting({
  midiOutputStore,
  settingsStore,
  playback,
  onEvent,
}: MidiRoutingDependencies): void {
  let appliedRouting: MidiRouting | null = null;

  function applyRouting(): void {
    const { midiOffsetMs: offsetMs, isLocalSoundEnabled } = settingsStore.getState();
    const routing = {
      outputs: midiOutputStore.getState().activeOutputs,
      offsetMs,
      isLocalSoundEnabled,
    };
    if (shallow(routing, appliedRouting)) return;
    appliedRouting = routing;
    playback.setMidiRouting(routing);
  }

  function handleActiveOutputsChange(hasActiveOutput: boolean): void {
    const { hasAutoEnabledSustain, isLocalSoundEnabled, updateSettings } = settingsStore.getState();
    if (hasActiveOutput && !hasAutoEnabledSustain) {
      updateSettings({ isSustainEnabled: true, hasAutoEnabledSustain: true });
      onEvent({ type: 'sustainAutoEnabled' });
    }
    if (!hasActiveOutput && !isLocalSoundEnabled) updateSettings({ isLocalSoundEnabled: true });
    applyRouting();
  }

  applyRouting();
  settingsStore.subscribe(applyRouting);
  midiOutputStore.subscribe(({ activeOutputs }, previousState) => {
    if (activeOutputs !== previousState.activeOutputs)
      handleActiveOutputsChange(activeOutputs.length > 0);
  });
}
