import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeKeyValueStorage } from '../../../test/keyValueStorage.fake';
import { BLUETOOTH_PORT, createFakeMidiOut, USB_PORT } from '../../../test/midi.fake';
import type { MidiPort } from '../../types/midi';
import { connectMidiRouting } from '../connectMidiRouting';
import { createMidiOutputStore } from '../midiOutputStore';
import { loadSettingsStore } from '../settingsStore';

async function connectStores(ports: MidiPort[]) {
  const midiOut = createFakeMidiOut();
  const keyValueStorage = createFakeKeyValueStorage();
  const settingsStore = await loadSettingsStore(keyValueStorage, jest.fn());
  const midiOutputStore = createMidiOutputStore({
    midiOut,
    keyValueStorage,
    onOutputLost: jest.fn(),
    onStorageError: jest.fn(),
  });
  const setMidiRouting = jest.fn();
  const onEvent = jest.fn();
  connectMidiRouting({ midiOutputStore, settingsStore, playback: { setMidiRouting }, onEvent });
  ports.forEach(midiOut.connectOutput);
  await midiOutputStore.getState().loadOutputs();
  return { midiOut, setMidiRouting, onEvent, getSettings: settingsStore.getState };
}

describe('connectMidiRouting', () => {
  it('routes playback to an active output', async () => {
    const { setMidiRouting } = await connectStores([USB_PORT]);
    expect(setMidiRouting.mock.lastCall).toMatchObject([{ outputs: [USB_PORT] }]);
  });

  it('applies a changed timing offset', async () => {
    const { setMidiRouting, getSettings } = await connectStores([USB_PORT]);
    getSettings().updateSettings({ midiOffsetMs: 30 });
    expect(setMidiRouting.mock.lastCall).toMatchObject([{ offsetMs: 30 }]);
  });

  it('ignores an unrelated setting', async () => {
    const { setMidiRouting, getSettings } = await connectStores([USB_PORT]);
    setMidiRouting.mockClear();
    getSettings().updateSettings({ jamTempo: 96 });
    expect(setMidiRouting).not.toHaveBeenCalled();
  });

  it('enables sustain, with an event, when the first output becomes active', async () => {
    const { onEvent, getSettings } = await connectStores([USB_PORT]);
    expect(getSettings().isSustainEnabled).toBe(true);
    expect(onEvent.mock.calls).toEqual([[{ type: 'sustainAutoEnabled' }]]);
  });

  it('does not enable sustain a second time', async () => {
    const { midiOut, getSettings } = await connectStores([USB_PORT]);
    getSettings().updateSettings({ isSustainEnabled: false });
    midiOut.connectOutput(BLUETOOTH_PORT);
    await flushPromises();
    expect(getSettings().isSustainEnabled).toBe(false);
  });

  it('restores local sound only when the last output is lost', async () => {
    const { midiOut, getSettings } = await connectStores([USB_PORT, BLUETOOTH_PORT]);
    getSettings().updateSettings({ isLocalSoundEnabled: false });
    midiOut.disconnectOutput(USB_PORT.id);
    expect(getSettings().isLocalSoundEnabled).toBe(false);
    midiOut.disconnectOutput(BLUETOOTH_PORT.id);
    expect(getSettings().isLocalSoundEnabled).toBe(true);
  });
});
