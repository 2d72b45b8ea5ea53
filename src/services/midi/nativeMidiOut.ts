import { requireOptionalNativeModule } from 'expo';

import type { BluetoothMidi } from './bluetoothMidi';
import { MIDI_MODULE_NAME, type MidiModule } from './midiModule';
import type { MidiOut } from './midiOut';
import { createNativeMidiSender } from './nativeMidiSender';

function rejectMissingModule(): Promise<never> {
  return Promise.reject(new Error(`Native module ${MIDI_MODULE_NAME} is not linked`));
}

function createBluetoothMidi(midiModule: MidiModule | null): BluetoothMidi {
  if (midiModule === null) {
    return {
      pairingMode: 'system',
      requestAccess: async () => 'unsupported',
      presentPairingScreen: rejectMissingModule,
    };
  }
  if (midiModule.bluetoothPairingMode === 'system') {
    return {
      pairingMode: 'system',
      requestAccess: () => midiModule.requestBluetoothAccess(),
      presentPairingScreen: (role) => midiModule.presentBluetoothPairing(role),
    };
  }
  return {
    pairingMode: 'inApp',
    requestAccess: () => midiModule.requestBluetoothAccess(),
    addDeviceListener(listener) {
      const subscription = midiModule.addListener('onBluetoothDeviceFound', listener);
      return () => subscription.remove();
    },
    scanForDevices: (durationMs) => midiModule.scanForBluetoothDevices(durationMs),
    stopScan: () => void midiModule.stopBluetoothScan(),
    connectDevice: (address) => midiModule.connectBluetoothDevice(address),
  };
}

/** In a build without the native module, MIDI is unsupported and the rest of the app works. */
export function createNativeMidiOut(): MidiOut {
  const midiModule = requireOptionalNativeModule<MidiModule>(MIDI_MODULE_NAME);

  return {
    ...createNativeMidiSender(midiModule),
    bluetooth: createBluetoothMidi(midiModule),
    isSupported: () => midiModule?.isSupported() ?? false,
    listOutputs: async () => midiModule?.listOutputs() ?? [],
    openOutput: (outputId) => midiModule?.openOutput(outputId) ?? rejectMissingModule(),
    closeOutput: (outputId) => midiModule?.closeOutput(outputId),
    addOutputsListener(listener) {
      const subscription = midiModule?.addListener('onOutputsChange', ({ outputs }) =>
        listener(outputs),
      );
      return () => subscription?.remove();
    },
    addAudioBecomingNoisyListener(listener) {
      const subscription = midiModule?.addListener('onAudioBecomingNoisy', () => listener());
      return () => subscription?.remove();
    },
  };
}
