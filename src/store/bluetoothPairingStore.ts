import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  BluetoothAccess,
  BluetoothDevice,
  BluetoothMidi,
  BluetoothRole,
} from '../services/midi/bluetoothMidi';

const SCAN_DURATION_MS = 10_000;

export type BluetoothPairingStatus =
  | Exclude<BluetoothAccess, 'ready'>
  | 'idle'
  | 'requestingAccess'
  | 'scanning'
  | 'scanFinished'
  | 'nothingFound'
  | 'scanFailed'
  | 'connecting'
  | 'connected'
  | 'connectionFailed';

interface BluetoothPairingState {
  pairingMode: BluetoothMidi['pairingMode'];
  status: BluetoothPairingStatus;
  /** Results of the latest scan, in order of discovery. */
  devices: readonly BluetoothDevice[];
  /** The device that `connecting`, `connected` and `connectionFailed` refer to. */
  selectedDevice: BluetoothDevice | null;
  /** Requests access, then scans (`inApp`, always central) or presents the screen for `role`. */
  startPairing(role: BluetoothRole): Promise<void>;
  connectDevice(device: BluetoothDevice): Promise<void>;
  /** Ends the scan and returns to `idle`. */
  stopPairing(): void;
}

export type BluetoothPairingStore = StoreApi<BluetoothPairingState>;

export function createBluetoothPairingStore(bluetooth: BluetoothMidi): BluetoothPairingStore {
  /** Each action takes the next ID, which invalidates the results of the actions before it. */
  let latestActionId = 0;

  const store = createStore<BluetoothPairingState>(() => ({
    pairingMode: bluetooth.pairingMode,
    status: 'idle',
    devices: [],
    selectedDevice: null,
    startPairing,
    connectDevice,
    stopPairing,
  }));

  function setStatus(actionId: number, status: BluetoothPairingStatus): void {
    if (actionId === latestActionId) store.setState({ status });
  }

  /** A device often advertises its name only in a later packet. */
  function addDevice(device: BluetoothDevice): void {
    const { devices } = store.getState();
    const knownDevice = devices.find(({ address }) => address === device.address);
    if (!knownDevice) {
      store.setState({ devices: [...devices, device] });
    } else if (knownDevice.name === null && device.name !== null) {
      store.setState({ devices: devices.map((other) => (other === knownDevice ? device : other)) });
    }
  }

  async function findDevices(actionId: number, role: BluetoothRole): Promise<void> {
    if (bluetooth.pairingMode === 'system') {
      await bluetooth.presentPairingScreen(role);
      setStatus(actionId, 'idle');
      return;
    }
    setStatus(actionId, 'scanning');
    await bluetooth.scanForDevices(SCAN_DURATION_MS);
    setStatus(actionId, store.getState().devices.length > 0 ? 'scanFinished' : 'nothingFound');
  }

  async function startPairing(role: BluetoothRole): Promise<void> {
    const actionId = ++latestActionId;
    store.setState({ status: 'requestingAccess', devices: [], selectedDevice: null });
    try {
      const access = await bluetooth.requestAccess();
      if (access !== 'ready') setStatus(actionId, access);
      else if (actionId === latestActionId) await findDevices(actionId, role);
    } catch {
      setStatus(actionId, 'scanFailed');
    }
  }

  async function connectDevice(device: BluetoothDevice): Promise<void> {
    if (bluetooth.pairingMode !== 'inApp') return;
    const actionId = ++latestActionId;
    bluetooth.stopScan();
    store.setState({ status: 'connecting', selectedDevice: device });
    try {
      await bluetooth.connectDevice(device.address);
      setStatus(actionId, 'connected');
    } catch {
      setStatus(actionId, 'connectionFailed');
    }
  }

  function stopPairing(): void {
    latestActionId += 1;
    if (bluetooth.pairingMode === 'inApp') bluetooth.stopScan();
    store.setState(store.getInitialState());
  }

  if (bluetooth.pairingMode === 'inApp') bluetooth.addDeviceListener(addDevice);
  return store;
}
