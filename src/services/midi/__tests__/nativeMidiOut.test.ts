import { requireOptionalNativeModule } from 'expo';
import assert from 'node:assert';

import { USB_PORT } from '../../../../test/midi.fake';
import { createNativeMidiOut } from '../nativeMidiOut';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const NATIVE_CLOCK_OFFSET_MS = 70_000;

function createAdapter(bluetoothPairingMode: 'inApp' | 'system' = 'inApp') {
  const listenersByEvent = new Map<string, (event: unknown) => void>();
  const midiModule = {
    bluetoothPairingMode,
    isSupported: () => true,
    getTimeMs: () => performance.now() + NATIVE_CLOCK_OFFSET_MS,
    listOutputs: async () => [USB_PORT],
    openOutput: jest.fn().mockResolvedValue(undefined),
    closeOutput: jest.fn(),
    scheduleMessage: jest.fn(),
    cancelScheduledMessages: jest.fn(),
    requestBluetoothAccess: async () => 'bluetoothOff',
    presentBluetoothPairing: jest.fn(),
    scanForBluetoothDevices: jest.fn(),
    stopBluetoothScan: jest.fn(),
    connectBluetoothDevice: jest.fn(),
    addListener(eventName: string, listener: (event: unknown) => void) {
      listenersByEvent.set(eventName, listener);
      return { remove: () => listenersByEvent.delete(eventName) };
    },
  };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(midiModule);
  return {
    midiOut: createNativeMidiOut(),
    midiModule,
    emitEvent: (eventName: string, event?: unknown) => listenersByEvent.get(eventName)?.(event),
    getMessages: () => midiModule.scheduleMessage.mock.calls.map(([, message]) => message),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('messages', () => {
  it('encodes a note-on with its channel and velocity', () => {
    const { midiOut, getMessages } = createAdapter();
    midiOut.noteOn({ outputId: 'usb', channel: 3 }, 60, 100);
    expect(getMessages()).toEqual([0x92_3c_64]);
  });

  it('encodes a note-off on channel 16', () => {
    const { midiOut, getMessages } = createAdapter();
    midiOut.noteOff({ outputId: 'usb', channel: 16 }, 127);
    expect(getMessages()).toEqual([0x8f_7f_00]);
  });

  it.each([
    ['clock', 0xf8_00_00],
    ['start', 0xfa_00_00],
    ['sendContinue', 0xfb_00_00],
    ['stop', 0xfc_00_00],
  ] as const)('schedules %s on the native clock', (method, expectedMessage) => {
    const { midiOut, midiModule } = createAdapter();
    midiOut[method]('usb', 20.5);
    expect(midiModule.scheduleMessage.mock.calls).toEqual([
      ['usb', expectedMessage, 70_020.5, false],
    ]);
  });

  it('encodes a song position with the low seven bits first', () => {
    const { midiOut, getMessages } = createAdapter();
    midiOut.sendSongPosition('usb', 2 * 128 + 5);
    expect(getMessages()).toEqual([0xf2_05_02]);
  });

  it('clamps a song position to 14 bits', () => {
    const { midiOut, getMessages } = createAdapter();
    midiOut.sendSongPosition('usb', 20_000);
    expect(getMessages()).toEqual([0xf2_7f_7f]);
  });

  it('sends All Notes Off on every channel', () => {
    const { midiOut, getMessages } = createAdapter();
    midiOut.sendAllNotesOff('usb');
    expect(getMessages()).toEqual(
      Array.from({ length: 16 }, (_, index) => 0xb0_7b_00 + (index << 16)),
    );
  });

  it('uses the current time when timestampMs is omitted', () => {
    const { midiOut, midiModule } = createAdapter();
    jest.advanceTimersByTime(250);
    midiOut.noteOn({ outputId: 'usb', channel: 1 }, 60, 100);
    expect(midiModule.scheduleMessage).toHaveBeenCalledWith('usb', 0x90_3c_64, 70_250, false);
  });

  it('marks the note-on and note-off of a live destination', () => {
    const { midiOut, midiModule } = createAdapter();
    const destination = { outputId: 'usb', channel: 1, isLive: true };
    midiOut.noteOn(destination, 60, 100);
    midiOut.noteOff(destination, 60);
    expect(midiModule.scheduleMessage.mock.calls).toEqual([
      ['usb', 0x90_3c_64, 70_000, true],
      ['usb', 0x80_3c_00, 70_000, true],
    ]);
  });

  it('converts fromMs to the native clock', () => {
    const { midiOut, midiModule } = createAdapter();
    midiOut.cancelScheduledMessages(2000);
    expect(midiModule.cancelScheduledMessages).toHaveBeenCalledWith(72_000);
  });
});

describe('outputs', () => {
  it('lists the native outputs', async () => {
    await expect(createAdapter().midiOut.listOutputs()).resolves.toEqual([USB_PORT]);
  });

  it('rejects when the native module cannot open the output', async () => {
    const { midiOut, midiModule } = createAdapter();
    midiModule.openOutput.mockRejectedValue(new Error('MIDI output usb is in use'));
    await expect(midiOut.openOutput('usb')).rejects.toThrow('in use');
  });

  it('closes the native output', () => {
    const { midiOut, midiModule } = createAdapter();
    midiOut.closeOutput('usb');
    expect(midiModule.closeOutput).toHaveBeenCalledWith('usb');
  });

  it('reports output changes until the listener unsubscribes', () => {
    const { midiOut, emitEvent } = createAdapter();
    const listener = jest.fn();
    const unsubscribe = midiOut.addOutputsListener(listener);
    emitEvent('onOutputsChange', { outputs: [USB_PORT] });
    unsubscribe();
    emitEvent('onOutputsChange', { outputs: [] });
    expect(listener.mock.calls).toEqual([[[USB_PORT]]]);
  });

  it('reports a headphone unplug', () => {
    const { midiOut, emitEvent } = createAdapter();
    const listener = jest.fn();
    midiOut.addAudioBecomingNoisyListener(listener);
    emitEvent('onAudioBecomingNoisy');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('Bluetooth', () => {
  function createAndroidBluetooth() {
    const { midiOut, midiModule, emitEvent } = createAdapter('inApp');
    assert(midiOut.bluetooth.pairingMode === 'inApp');
    return { bluetooth: midiOut.bluetooth, midiModule, emitEvent };
  }

  it.each(['inApp', 'system'] as const)('returns the native access in %s mode', async (mode) => {
    await expect(createAdapter(mode).midiOut.bluetooth.requestAccess()).resolves.toBe(
      'bluetoothOff',
    );
  });

  it('presents the iOS screen for the role', async () => {
    const { midiOut, midiModule } = createAdapter('system');
    assert(midiOut.bluetooth.pairingMode === 'system');
    await midiOut.bluetooth.presentPairingScreen('peripheral');
    expect(midiModule.presentBluetoothPairing).toHaveBeenCalledWith('peripheral');
  });

  it('scans for durationMs on Android', async () => {
    const { bluetooth, midiModule } = createAndroidBluetooth();
    await bluetooth.scanForDevices(10_000);
    expect(midiModule.scanForBluetoothDevices).toHaveBeenCalledWith(10_000);
  });

  it('reports a scan result on Android', () => {
    const { bluetooth, emitEvent } = createAndroidBluetooth();
    const listener = jest.fn();
    bluetooth.addDeviceListener(listener);
    emitEvent('onBluetoothDeviceFound', { address: 'AA', name: 'Piano' });
    expect(listener).toHaveBeenCalledWith({ address: 'AA', name: 'Piano' });
  });

  it('connects by address on Android', async () => {
    const { bluetooth, midiModule } = createAndroidBluetooth();
    await bluetooth.connectDevice('AA');
    expect(midiModule.connectBluetoothDevice).toHaveBeenCalledWith('AA');
  });
});

describe('without the native module', () => {
  beforeEach(() => jest.mocked(requireOptionalNativeModule).mockReturnValue(null));

  it('reports MIDI as unsupported', () => {
    expect(createNativeMidiOut().isSupported()).toBe(false);
  });

  it('reports Bluetooth as unsupported', async () => {
    await expect(createNativeMidiOut().bluetooth.requestAccess()).resolves.toBe('unsupported');
  });

  it('ignores a cancellation', () => {
    expect(() => createNativeMidiOut().cancelScheduledMessages(0)).not.toThrow();
  });
});
