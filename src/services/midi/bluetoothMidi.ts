import type { Unsubscribe } from '../../types/subscription';

/** `locationOff` occurs on Android 11 and earlier, where a scan requires location services. */
export type BluetoothAccess =
  'ready' | 'permissionDenied' | 'bluetoothOff' | 'locationOff' | 'unsupported';

/** `central` connects to an instrument. `peripheral` advertises the phone to a computer. */
export type BluetoothRole = 'central' | 'peripheral';

export interface BluetoothDevice {
  address: string;
  /** Null when the device advertises no name. */
  name: string | null;
}

interface BluetoothPermission {
  /** Shows the system permission prompt if the user has not answered it. */
  requestAccess(): Promise<BluetoothAccess>;
}

/** Android: the app scans and connects. */
interface InAppBluetoothMidi extends BluetoothPermission {
  readonly pairingMode: 'inApp';
  /** During a scan, `listener` can receive the same device more than once. */
  addDeviceListener(listener: (device: BluetoothDevice) => void): Unsubscribe;
  /** Resolves after `durationMs` or on `stopScan`. Rejects when the system refuses the scan. */
  scanForDevices(durationMs: number): Promise<void>;
  stopScan(): void;
  /** The connected device then appears among the outputs. */
  connectDevice(address: string): Promise<void>;
}

/** iOS: system screens scan, connect and advertise. */
interface SystemBluetoothMidi extends BluetoothPermission {
  readonly pairingMode: 'system';
  presentPairingScreen(role: BluetoothRole): Promise<void>;
}

export type BluetoothMidi = InAppBluetoothMidi | SystemBluetoothMidi;
