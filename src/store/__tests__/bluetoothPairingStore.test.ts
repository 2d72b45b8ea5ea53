import { createFakeMidiOut } from '../../../test/midi.fake';
import { createBluetoothPairingStore } from '../bluetoothPairingStore';

const PIANO = { address: 'AA:01', name: 'Stage Piano' };

function createPairing(pairingMode: 'inApp' | 'system' = 'inApp') {
  const midiOut = createFakeMidiOut({ pairingMode });
  const { bluetooth } = midiOut;
  return { midiOut, bluetooth, getState: createBluetoothPairingStore(bluetooth).getState };
}

async function startScan() {
  const pairing = createPairing();
  const scan = pairing.getState().startPairing('central');
  await new Promise((resolve) => setImmediate(resolve));
  return { ...pairing, scan };
}

describe('startPairing', () => {
  it.each(['permissionDenied', 'bluetoothOff', 'locationOff', 'unsupported'] as const)(
    'reports %s instead of scanning',
    async (access) => {
      const { getState, bluetooth } = createPairing();
      bluetooth.setAccess(access);
      await getState().startPairing('central');
      expect(getState().status).toBe(access);
    },
  );

  it('lists a device once while scanning', async () => {
    const { getState, bluetooth } = await startScan();
    bluetooth.advertiseDevice(PIANO);
    bluetooth.advertiseDevice(PIANO);
    expect(getState()).toMatchObject({ status: 'scanning', devices: [PIANO] });
  });

  it('takes a name from a later advertisement', async () => {
    const { getState, bluetooth } = await startScan();
    bluetooth.advertiseDevice({ ...PIANO, name: null });
    bluetooth.advertiseDevice(PIANO);
    expect(getState().devices).toEqual([PIANO]);
  });

  it('keeps the devices when the scan ends', async () => {
    const { getState, bluetooth, scan } = await startScan();
    bluetooth.advertiseDevice(PIANO);
    bluetooth.stopScan();
    await scan;
    expect(getState()).toMatchObject({ status: 'scanFinished', devices: [PIANO] });
  });

  it('reports nothingFound when the scan ends without a device', async () => {
    const { getState, bluetooth, scan } = await startScan();
    bluetooth.stopScan();
    await scan;
    expect(getState().status).toBe('nothingFound');
  });

  it('reports scanFailed when the system refuses the scan', async () => {
    const { getState, bluetooth, scan } = await startScan();
    bluetooth.failScan();
    await scan;
    expect(getState().status).toBe('scanFailed');
  });

  it('presents the system screen for the role on iOS', async () => {
    const { getState, bluetooth } = createPairing('system');
    await getState().startPairing('peripheral');
    expect(bluetooth.presentedRoles).toEqual(['peripheral']);
  });
});

describe('connectDevice', () => {
  it('ends the scan', async () => {
    const { getState, bluetooth } = await startScan();
    await getState().connectDevice(PIANO);
    expect(bluetooth.isScanning()).toBe(false);
  });

  it('reports connecting until the device opens', async () => {
    const { getState, bluetooth, scan } = await startScan();
    jest.spyOn(bluetooth, 'connectDevice').mockReturnValue(new Promise(() => undefined));
    void getState().connectDevice(PIANO);
    await scan;
    expect(getState()).toMatchObject({ status: 'connecting', selectedDevice: PIANO });
  });

  it('reports connected when the device opens', async () => {
    const { getState, bluetooth } = await startScan();
    bluetooth.advertiseDevice(PIANO);
    await getState().connectDevice(PIANO);
    expect(getState().status).toBe('connected');
  });

  it('reports connectionFailed for a device that is out of range', async () => {
    const { getState, bluetooth } = await startScan();
    bluetooth.advertiseDevice(PIANO);
    bluetooth.removeDevice(PIANO.address);
    await getState().connectDevice(PIANO);
    expect(getState()).toMatchObject({ status: 'connectionFailed', devices: [PIANO] });
  });
});

describe('stopPairing', () => {
  it('ends the scan and returns to idle', async () => {
    const { getState, scan } = await startScan();
    getState().stopPairing();
    await scan;
    expect(getState().status).toBe('idle');
  });

  it('prevents the scan when the permission prompt is still open', async () => {
    const { getState, bluetooth } = createPairing();
    const pairing = getState().startPairing('central');
    getState().stopPairing();
    await pairing;
    expect(bluetooth.isScanning()).toBe(false);
  });
});
