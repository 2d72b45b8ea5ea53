import { createFakeKeyValueStorage } from '../../../test/keyValueStorage.fake';
import { BLUETOOTH_PORT, createFakeMidiOut, USB_PORT, VIRTUAL_PORT } from '../../../test/midi.fake';
import { createMidiOutputStore } from '../midiOutputStore';

async function loadStore({
  ports = [USB_PORT],
  midiOut = createFakeMidiOut(),
  keyValueStorage = createFakeKeyValueStorage(),
} = {}) {
  const options = { midiOut, keyValueStorage, onOutputLost: jest.fn(), onStorageError: jest.fn() };
  ports.forEach((port) => midiOut.connectOutput(port));
  const store = createMidiOutputStore(options);
  await store.getState().loadOutputs();
  return { ...options, store, getState: store.getState };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('a new output', () => {
  it.each([USB_PORT, BLUETOOTH_PORT])('of kind $kind is active on channel 1', async (port) => {
    const { getState } = await loadStore({ ports: [port] });
    expect(getState().activeOutputs).toMatchObject([{ ...port, channel: 1, clockOut: false }]);
  });

  it('of kind virtual is disabled', async () => {
    const { getState } = await loadStore({ ports: [VIRTUAL_PORT] });
    expect(getState().outputs).toMatchObject([{ enabled: false, status: 'closed' }]);
  });

  it('is inactive until its port is open', async () => {
    const { getState, midiOut } = await loadStore({ ports: [] });
    midiOut.connectOutput(USB_PORT);
    expect(getState()).toMatchObject({ outputs: [{ status: 'opening' }], activeOutputs: [] });
  });

  it('leaves activeOutputs identical while it is disabled', async () => {
    const { getState, midiOut } = await loadStore();
    const { activeOutputs } = getState();
    midiOut.connectOutput(VIRTUAL_PORT);
    expect(getState().activeOutputs).toBe(activeOutputs);
  });
});

describe('settings', () => {
  it('survive a reconnect', async () => {
    const { getState, midiOut } = await loadStore();
    await getState().updateOutput(USB_PORT.id, { channel: 5, clockOut: true });
    midiOut.disconnectOutput(USB_PORT.id);
    midiOut.connectOutput(USB_PORT);
    await flushPromises();
    expect(getState().activeOutputs).toMatchObject([{ channel: 5, clockOut: true }]);
  });

  it('survive a restart', async () => {
    const { getState, keyValueStorage } = await loadStore({ ports: [VIRTUAL_PORT] });
    await getState().updateOutput(VIRTUAL_PORT.id, { enabled: true, channel: 16 });
    const restarted = await loadStore({ ports: [VIRTUAL_PORT], keyValueStorage });
    expect(restarted.getState().activeOutputs).toMatchObject([
      { id: VIRTUAL_PORT.id, channel: 16 },
    ]);
  });

  it.each(['{', '{"usb:computer":{"channel":17,"clockOut":false,"enabled":true}}'])(
    'fall back to the defaults when the stored text is %s',
    async (json) => {
      const keyValueStorage = createFakeKeyValueStorage();
      await keyValueStorage.setItem('midiOutputs', json);
      const { getState } = await loadStore({ keyValueStorage });
      expect(getState().activeOutputs).toMatchObject([{ channel: 1 }]);
    },
  );

  it('of other outputs survive a save that follows a failed read', async () => {
    const { getState, keyValueStorage } = await loadStore();
    await getState().updateOutput(USB_PORT.id, { channel: 5 });
    jest.spyOn(keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    const secondLaunch = await loadStore({ ports: [VIRTUAL_PORT], keyValueStorage });
    await secondLaunch.getState().updateOutput(VIRTUAL_PORT.id, { channel: 2 });

    const thirdLaunch = await loadStore({ keyValueStorage });
    expect(thirdLaunch.getState().outputs).toMatchObject([{ channel: 5 }]);
  });

  it('report a failed save', async () => {
    const { getState, keyValueStorage, onStorageError } = await loadStore();
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));
    await getState().updateOutput(USB_PORT.id, { channel: 5 });
    expect(onStorageError).toHaveBeenCalledWith(new Error('disk full'));
  });
});

describe('disabling an output', () => {
  it('ends its sounding notes', async () => {
    const { getState, midiOut } = await loadStore();
    midiOut.noteOn({ outputId: USB_PORT.id, channel: 1 }, 60, 100);
    await getState().updateOutput(USB_PORT.id, { enabled: false });
    expect(midiOut.getSentMessages()).toMatchObject([
      { type: 'noteOn' },
      { type: 'noteOff', note: 60 },
    ]);
  });

  it('lets a subscriber send Stop before the port closes', async () => {
    const { store, midiOut } = await loadStore();
    store.subscribe(() => midiOut.stop(USB_PORT.id));
    await store.getState().updateOutput(USB_PORT.id, { enabled: false });
    expect(midiOut.getSentMessages()).toMatchObject([{ type: 'stop' }]);
  });

  it('closes a port that was still opening', async () => {
    const { getState, midiOut } = await loadStore({ ports: [] });
    midiOut.connectOutput(USB_PORT);
    await getState().updateOutput(USB_PORT.id, { enabled: false });
    await flushPromises();
    expect(midiOut.isOutputOpen(USB_PORT.id)).toBe(false);
  });
});

describe('onOutputLost', () => {
  it('is called once when an active output disconnects', async () => {
    const { midiOut, onOutputLost } = await loadStore();
    midiOut.disconnectOutput(USB_PORT.id);
    midiOut.connectOutput(VIRTUAL_PORT);
    expect(onOutputLost).toHaveBeenCalledTimes(1);
  });

  it('is not called for a disabled output', async () => {
    const { getState, midiOut, onOutputLost } = await loadStore();
    await getState().updateOutput(USB_PORT.id, { enabled: false });
    midiOut.disconnectOutput(USB_PORT.id);
    expect(onOutputLost).not.toHaveBeenCalled();
  });
});

describe('an output that fails to open', () => {
  function loadStoreWithBusyOutput() {
    const midiOut = createFakeMidiOut();
    midiOut.setOutputBusy(USB_PORT.id, true);
    return loadStore({ midiOut });
  }

  it('is marked failed and is inactive', async () => {
    const { getState } = await loadStoreWithBusyOutput();
    expect(getState()).toMatchObject({ outputs: [{ status: 'failed' }], activeOutputs: [] });
  });

  it('becomes active after a successful retry', async () => {
    const { getState, midiOut } = await loadStoreWithBusyOutput();
    midiOut.setOutputBusy(USB_PORT.id, false);
    await getState().retryOutput(USB_PORT.id);
    expect(getState().activeOutputs).toMatchObject([USB_PORT]);
  });

  it('stays active when the failure belongs to an earlier connection', async () => {
    const { getState, midiOut } = await loadStore({ ports: [] });
    const lateFailure = flushPromises().then(() => Promise.reject(new Error('disconnected')));
    jest.spyOn(midiOut, 'openOutput').mockReturnValueOnce(lateFailure);
    midiOut.connectOutput(USB_PORT);
    midiOut.disconnectOutput(USB_PORT.id);
    midiOut.connectOutput(USB_PORT);
    await flushPromises();
    expect(getState().activeOutputs).toMatchObject([USB_PORT]);
  });
});

describe('isSupported', () => {
  it('is false on a phone without MIDI', async () => {
    const { getState } = await loadStore({ midiOut: createFakeMidiOut({ isSupported: false }) });
    expect(getState()).toMatchObject({ isSupported: false, outputs: [] });
  });

  it('is false when the MIDI service cannot start', async () => {
    const midiOut = createFakeMidiOut();
    jest.spyOn(midiOut, 'listOutputs').mockRejectedValue(new Error('MIDI server unavailable'));
    const { getState } = await loadStore({ midiOut });
    expect(getState().isSupported).toBe(false);
  });
});

describe('sendTestNote', () => {
  it("plays middle C on the output's channel", async () => {
    const { getState, midiOut } = await loadStore();
    await getState().updateOutput(USB_PORT.id, { channel: 7 });
    getState().sendTestNote(USB_PORT.id);
    expect([...midiOut.getSentMessages(), ...midiOut.getPendingMessages()]).toMatchObject([
      { type: 'noteOn', channel: 7, note: 60 },
      { type: 'noteOff', channel: 7, note: 60 },
    ]);
  });
});
