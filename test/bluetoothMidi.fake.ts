import type {
  BluetoothAccess,
  BluetoothDevice,
  BluetoothMidi,
  BluetoothRole,
} from '../src/services/midi/bluetoothMidi';
import type { MidiPort } from '../src/types/midi';

/** A scan lasts until `stopScan` or `failScan`. */
export function createFakeBluetoothMidi(
  pairingMode: BluetoothMidi['pairingMode'],
  connectOutput: (port: MidiPort) => void,
) {
  const deviceListeners = new Set<(device: BluetoothDevice) => void>();
  const devicesByAddress = new Map<string, BluetoothDevice>();
  const presentedRoles: BluetoothRole[] = [];
  let access: BluetoothAccess = 'ready';
  let scan: { resolve(): void; reject(error: Error): void } | null = null;

  return {
    pairingMode,
    requestAccess: async () => access,
    addDeviceListener(listener: (device: BluetoothDevice) => void) {
      deviceListeners.add(listener);
      return () => deviceListeners.delete(listener);
    },
    scanForDevices: () =>
      new Promise<void>((resolve, reject) => {
        scan = { resolve, reject };
      }),
    stopScan() {
      scan?.resolve();
      scan = null;
    },
    async connectDevice(address: string) {
      const device = devicesByAddress.get(address);
      if (!device) throw new Error(`Bluetooth device ${address} is out of range`);
      connectOutput({
        id: `bluetooth:${address}`,
        kind: 'bluetooth',
        name: device.name ?? address,
      });
    },
    async presentPairingScreen(role: BluetoothRole) {
      presentedRoles.push(role);
    },

    presentedRoles,
    isScanning: () => scan !== null,
    setAccess(nextAccess: BluetoothAccess) {
      access = nextAccess;
    },
    advertiseDevice(device: BluetoothDevice) {
      devicesByAddress.set(device.address, device);
      if (scan) deviceListeners.forEach((listener) => listener(device));
    },
    removeDevice(address: string) {
      devicesByAddress.delete(address);
    },
    failScan() {
      scan?.reject(new Error('Bluetooth scan failed with error code 2'));
      scan = null;
    },
  };
}
