import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { RowContent, type RowContentProps } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useBluetoothPairing } from '../../hooks/useStores';
import type { BluetoothDevice } from '../../services/midi/bluetoothMidi';

/** The address is all that distinguishes one unnamed device from another. */
function getRowContent({ name, address }: BluetoothDevice): RowContentProps {
  return name === null
    ? { icon: 'bluetooth', title: 'Unnamed device', description: address }
    : { icon: 'bluetooth', title: name };
}

export function BluetoothDeviceList(): ReactElement | null {
  const status = useBluetoothPairing((state) => state.status);
  const devices = useBluetoothPairing((state) => state.devices);
  const selectedDevice = useBluetoothPairing((state) => state.selectedDevice);
  const connectDevice = useBluetoothPairing((state) => state.connectDevice);
  const isConnecting = status === 'connecting';

  if (devices.length === 0) return null;
  if (status === 'connected' && selectedDevice) {
    return (
      <RowGroup>
        <RowContent {...getRowContent(selectedDevice)}>
          <Icon name="check" tone="success" />
        </RowContent>
      </RowGroup>
    );
  }
  // The sheet grows upwards, so with the newest device first no row moves under a finger.
  return (
    <RowGroup>
      {[...devices].reverse().map((device) => (
        <ActionRow
          key={device.address}
          {...getRowContent(device)}
          trailingIcon="chevron-right"
          isDisabled={isConnecting}
          isBusy={isConnecting && device.address === selectedDevice?.address}
          onPress={() => void connectDevice(device)}
        />
      ))}
    </RowGroup>
  );
}
