import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeMidiOut, USB_PORT, VIRTUAL_PORT } from '../../../../test/midi.fake';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
} from '../../../../test/support/app';
import { createTestServices } from '../../../../test/support/testServices';

const PIANO = { address: '00:11:22:33:44:55', name: 'Stage Piano' };

function createMidiOut({ ports = [], ...options } = {}) {
  const midiOut = createFakeMidiOut(options);
  ports.forEach(midiOut.connectOutput);
  return midiOut;
}

async function openMidiConnections() {
  await openTab('Settings');
  await pressButton('MIDI Connections');
}

async function launchMidiConnections(options) {
  const services = { ...createTestServices(), midiOut: createMidiOut(options) };
  await launchApp({ services });
  await openMidiConnections();
  return services;
}

async function selectChannel(channel, outputName = 'Computer') {
  await pressButton(`Channel 1 for ${outputName}`);
  await pressControl('radio', `Channel ${channel}`);
  await pressButton('Close');
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

describe('outputs', () => {
  it('reports that nothing is sent without an output', async () => {
    await launchMidiConnections();

    expect(screen.getByText('Not sending MIDI')).toBeOnTheScreen();
  });

  it('lists a newly connected USB output as enabled', async () => {
    const { midiOut } = await launchMidiConnections();

    await runAndSettle(() => midiOut.connectOutput(USB_PORT));

    expect(getSwitch('Computer')).toBeChecked();
    expect(screen.getByText('Sending to Computer')).toBeOnTheScreen();
  });

  it('opens the virtual port when it is enabled', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [VIRTUAL_PORT] });

    await pressControl('switch', 'Chordlark');

    expect(midiOut.isOutputOpen(VIRTUAL_PORT.id)).toBe(true);
  });

  it('closes an output when it is disabled', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });

    await pressControl('switch', 'Computer');

    expect(midiOut.isOutputOpen(USB_PORT.id)).toBe(false);
  });

  it('sends a test note and ends it', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });

    await pressButton('Send a test note to Computer');
    await advanceTime(500);

    expect(midiOut.getSentMessages()).toMatchObject([
      { type: 'noteOn', channel: 1, note: 60 },
      { type: 'noteOff', channel: 1, note: 60 },
    ]);
  });

  it('sends a test note on a newly selected channel', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });

    await selectChannel(5);

    expect(midiOut.getSentMessages()[0]).toMatchObject({ type: 'noteOn', channel: 5 });
  });

  it.each([
    [9, 'Chords on 9, bass on 11, drums on 10'],
    [16, 'Chords on 16, bass on 1, drums on 10'],
  ])('names the bass and drum channels for channel %i', async (channel, expectedText) => {
    await launchMidiConnections({ ports: [USB_PORT] });

    await selectChannel(channel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the channel and clock across a reconnect', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });
    await selectChannel(5);
    await pressControl('switch', 'Clock out to Computer');

    await runAndSettle(() => midiOut.disconnectOutput(USB_PORT.id));
    await runAndSettle(() => midiOut.connectOutput(USB_PORT));

    expect(screen.getByRole('button', { name: 'Channel 5 for Computer' })).toBeOnTheScreen();
    expect(getSwitch('Clock out to Computer')).toBeChecked();
  });

  it('keeps the settings of every output across a restart', async () => {
    const ports = [USB_PORT, VIRTUAL_PORT];
    const services = await launchMidiConnections({ ports });
    await pressControl('switch', 'Computer');
    await pressControl('switch', 'Chordlark');
    await selectChannel(5, 'Chordlark');
    await pressControl('switch', 'Clock out to Chordlark');

    await restartApp(services, { midiOut: createMidiOut({ ports }) });
    await openMidiConnections();

    expect(getSwitch('Computer')).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Channel 5 for Chordlark' })).toBeOnTheScreen();
    expect(getSwitch('Clock out to Chordlark')).toBeChecked();
  });

  it('closes the channel sheet when its output is lost', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });
    await pressButton('Channel 1 for Computer');

    await runAndSettle(() => midiOut.disconnectOutput(USB_PORT.id));

    expect(screen.queryByRole('radio', { name: 'Channel 1' })).toBeNull();
    expect(screen.getByText('MIDI output lost')).toBeOnTheScreen();
  });

  it('opens a failed output on retry', async () => {
    const { midiOut } = await launchMidiConnections();
    midiOut.setOutputBusy(USB_PORT.id, true);
    await runAndSettle(() => midiOut.connectOutput(USB_PORT));
    midiOut.setOutputBusy(USB_PORT.id, false);

    await pressButton('Try again');

    expect(screen.getByText('Sending to Computer')).toBeOnTheScreen();
  });

  it('reports a device without MIDI support', async () => {
    await launchMidiConnections({ isSupported: false });

    expect(screen.getByText("This device can't send MIDI")).toBeOnTheScreen();
  });
});

describe('sound and timing', () => {
  it('has no local sound switch without an active output', async () => {
    await launchMidiConnections({ ports: [VIRTUAL_PORT] });

    expect(screen.queryByRole('switch', { name: 'Sound on this device' })).toBeNull();
  });

  it('disables local sound while an output is active', async () => {
    await launchMidiConnections({ ports: [USB_PORT] });

    await pressControl('switch', 'Sound on this device');

    expect(getSwitch('Sound on this device')).not.toBeChecked();
  });

  it('enables local sound again after the last output is lost', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });
    await pressControl('switch', 'Sound on this device');

    await runAndSettle(() => midiOut.disconnectOutput(USB_PORT.id));
    await runAndSettle(() => midiOut.connectOutput(USB_PORT));

    expect(getSwitch('Sound on this device')).toBeChecked();
  });

  it.each([
    ['Increase timing offset', '10 ms later'],
    ['Decrease timing offset', '10 ms earlier'],
  ])('keeps the result of "%s" across a restart', async (buttonName, expectedText) => {
    const services = await launchMidiConnections();
    await pressButton(buttonName);

    await restartApp(services);
    await openMidiConnections();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ends a sounding note and sends All Notes Off on "Stop all notes"', async () => {
    const { midiOut } = await launchMidiConnections({ ports: [USB_PORT] });
    await pressButton('Send a test note to Computer');

    await pressButton('Stop all notes');

    const messageTypes = midiOut.getSentMessages().map(({ type }) => type);
    expect(messageTypes).toEqual(['noteOn', 'noteOff', 'allNotesOff']);
  });
});

describe('connection steps', () => {
  it('shows the Windows steps of the current platform', async () => {
    const expectedText = Platform.select({ ios: /USB MIDI interface/, android: /Use a cable/ });
    await launchMidiConnections();

    await pressControl('radio', 'Windows');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('in-app Bluetooth pairing', () => {
  async function startScan() {
    const { midiOut } = await launchMidiConnections({ pairingMode: 'inApp' });
    await pressButton('Find a Bluetooth device');
    return midiOut.bluetooth;
  }

  it('lists a paired device as an enabled output', async () => {
    const bluetooth = await startScan();
    await runAndSettle(() => bluetooth.advertiseDevice(PIANO));

    await pressButton('Stage Piano');
    await pressButton('Done');

    expect(getSwitch('Stage Piano')).toBeChecked();
  });

  it('identifies an unnamed device by its address', async () => {
    const bluetooth = await startScan();

    await runAndSettle(() => bluetooth.advertiseDevice({ ...PIANO, name: null }));

    expect(screen.getByRole('button', { name: 'Unnamed device' })).toHaveTextContent(
      /00:11:22:33:44:55/,
    );
  });

  it('reports a scan that ends without a device', async () => {
    const bluetooth = await startScan();

    await runAndSettle(bluetooth.stopScan);

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('scans again after a failed scan', async () => {
    const bluetooth = await startScan();
    await runAndSettle(bluetooth.failScan);

    await pressButton('Try again');

    expect(screen.getByText('Looking for devices…')).toBeOnTheScreen();
    expect(bluetooth.isScanning()).toBe(true);
  });

  it('keeps a device selectable after a failed connection', async () => {
    const bluetooth = await startScan();
    await runAndSettle(() => bluetooth.advertiseDevice(PIANO));
    bluetooth.removeDevice(PIANO.address);

    await pressButton('Stage Piano');

    expect(screen.getByText("Couldn't connect")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stage Piano' })).toBeEnabled();
  });

  it('ends the scan when the sheet closes', async () => {
    const bluetooth = await startScan();

    await pressButton('Close');

    expect(bluetooth.isScanning()).toBe(false);
  });
});

describe('system Bluetooth pairing', () => {
  it.each([
    ['Find a Bluetooth device', 'central'],
    ['Let a computer find this device', 'peripheral'],
  ])('presents only the system screen for "%s"', async (buttonName, expectedRole) => {
    const { midiOut } = await launchMidiConnections({ pairingMode: 'system' });

    await pressButton(buttonName);

    expect(midiOut.bluetooth.presentedRoles).toEqual([expectedRole]);
    expect(screen.queryByText('Bluetooth MIDI')).toBeNull();
  });

  it('retries with the role that failed', async () => {
    const { midiOut } = await launchMidiConnections({ pairingMode: 'system' });
    midiOut.bluetooth.setAccess('bluetoothOff');
    await pressButton('Let a computer find this device');
    midiOut.bluetooth.setAccess('ready');

    await pressButton('Try again');

    expect(midiOut.bluetooth.presentedRoles).toEqual(['peripheral']);
  });
});

describe('Bluetooth access', () => {
  it.each([
    ['permissionDenied', 'Bluetooth permission needed'],
    ['bluetoothOff', 'Bluetooth is off'],
    ['locationOff', 'Location is off'],
    ['unsupported', 'No Bluetooth MIDI on this device'],
  ])('explains %s', async (access, expectedTitle) => {
    const { midiOut } = await launchMidiConnections();
    midiOut.bluetooth.setAccess(access);

    await pressButton('Find a Bluetooth device');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each(['inApp', 'system'])(
    'opens the system settings after a denied permission in %s mode',
    async (pairingMode) => {
      const { midiOut, device } = await launchMidiConnections({ pairingMode });
      midiOut.bluetooth.setAccess('permissionDenied');
      await pressButton('Find a Bluetooth device');

      await pressButton('Open Settings');

      expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
    },
  );
});
