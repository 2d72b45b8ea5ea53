import type { BluetoothAccess } from '../src/services/midi/bluetoothMidi';
import type { MidiOut } from '../src/services/midi/midiOut';
import { createFakeMidiOut, USB_PORT, VIRTUAL_PORT } from '../test/midi.fake';
import type { MidiMessage } from '../test/support/midiQueue';

const BLUETOOTH_DEVICE = { address: '00:11:22:33:44:55', name: 'Stage Piano' };
const BLUETOOTH_DELAY_MS = 800;

interface MidiControls {
  connectUsb(): void;
  disconnectUsb(): void;
  /** A busy output fails to open, as when another app holds it. */
  setUsbBusy(isBusy: boolean): void;
  setBluetoothAccess(access: BluetoothAccess): void;
  setBluetoothDeviceInRange(isInRange: boolean): void;
  getSentMessages(): MidiMessage[];
}

declare global {
  /** Drives the stand-in from the browser console or from Playwright's `page.evaluate`. */
  var midiControls: MidiControls;
}

function waitForBluetooth(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, BLUETOOTH_DELAY_MS));
}

/** The test fake with a virtual port, one pairable Bluetooth device and realistic delays. */
export function createBrowserMidiOut(): MidiOut {
  const midiOut = createFakeMidiOut();
  const { bluetooth } = midiOut;
  let isDeviceInRange = true;

  async function scanForDevices(durationMs: number): Promise<void> {
    const scan = bluetooth.scanForDevices();
    const timers = [setTimeout(bluetooth.stopScan, durationMs)];
    if (isDeviceInRange) {
      timers.push(
        setTimeout(() => bluetooth.advertiseDevice(BLUETOOTH_DEVICE), BLUETOOTH_DELAY_MS),
      );
    }
    await scan;
    timers.forEach((timer) => clearTimeout(timer));
  }

  async function connectDevice(address: string): Promise<void> {
    await waitForBluetooth();
    if (!isDeviceInRange) bluetooth.removeDevice(address);
    await bluetooth.connectDevice(address);
  }

  midiOut.connectOutput(VIRTUAL_PORT);
  globalThis.midiControls = {
    connectUsb: () => midiOut.connectOutput(USB_PORT),
    disconnectUsb: () => midiOut.disconnectOutput(USB_PORT.id),
    setUsbBusy: (isBusy) => midiOut.setOutputBusy(USB_PORT.id, isBusy),
    setBluetoothAccess: bluetooth.setAccess,
    setBluetoothDeviceInRange(isInRange) {
      isDeviceInRange = isInRange;
    },
    getSentMessages: midiOut.getSentMessages,
  };
  return {
    ...midiOut,
    bluetooth: { ...bluetooth, pairingMode: 'inApp', scanForDevices, connectDevice },
  };
}
