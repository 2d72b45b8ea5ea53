import type { BluetoothAccess, BluetoothDevice, BluetoothRole } from './bluetoothMidi';
import type { MidiPort } from '../../types/midi';

export const MIDI_MODULE_NAME = 'ChordlarkMidi';

interface SharedMidiEvents {
  onOutputsChange(event: { outputs: MidiPort[] }): void;
}

interface AndroidMidiEvents extends SharedMidiEvents {
  onBluetoothDeviceFound(device: BluetoothDevice): void;
  onAudioBecomingNoisy(): void;
}

interface MidiEventEmitter {
  addListener<Name extends keyof AndroidMidiEvents>(
    eventName: Name,
    listener: AndroidMidiEvents[Name],
  ): { remove(): void };
}

/** Timestamps are on the clock that `getTimeMs` reads. */
interface SharedMidiModule extends MidiEventEmitter {
  isSupported(): boolean;
  getTimeMs(): number;
  listOutputs(): Promise<MidiPort[]>;
  openOutput(outputId: string): Promise<void>;
  closeOutput(outputId: string): void;
  /** `message` is `status << 16 | data1 << 8 | data2`. A live message cannot be cancelled. */
  scheduleMessage(outputId: string, message: number, timestampMs: number, isLive: boolean): void;
  cancelScheduledMessages(fromMs: number): void;
  requestBluetoothAccess(): Promise<BluetoothAccess>;
}

interface IosMidiModule extends SharedMidiModule {
  readonly bluetoothPairingMode: 'system';
  presentBluetoothPairing(role: BluetoothRole): Promise<void>;
}

interface AndroidMidiModule extends SharedMidiModule {
  readonly bluetoothPairingMode: 'inApp';
  scanForBluetoothDevices(durationMs: number): Promise<void>;
  stopBluetoothScan(): Promise<void>;
  connectBluetoothDevice(address: string): Promise<void>;
}

/** The module in native/midi. `npm run check:native` compares these names with both platforms. */
export type MidiModule = IosMidiModule | AndroidMidiModule;
