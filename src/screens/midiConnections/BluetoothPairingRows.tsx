import { type ReactElement, useEffect, useState } from 'react';

import { BluetoothPairingSheet } from './BluetoothPairingSheet';
import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { useBluetoothPairing } from '../../hooks/useStores';
import type { BluetoothRole } from '../../services/midi/bluetoothMidi';

export function BluetoothPairingRows(): ReactElement {
  const hasSystemPairing = useBluetoothPairing((state) => state.pairingMode === 'system');
  const status = useBluetoothPairing((state) => state.status);
  const startPairing = useBluetoothPairing((state) => state.startPairing);
  const stopPairing = useBluetoothPairing((state) => state.stopPairing);
  const [latestRole, setLatestRole] = useState<BluetoothRole>('central');
  // The system presents its own screen, so the sheet appears only to report a failure.
  const isAwaitingSystemScreen = hasSystemPairing && status === 'requestingAccess';

  useEffect(() => stopPairing, [stopPairing]);

  function startPairingAs(role: BluetoothRole): void {
    setLatestRole(role);
    void startPairing(role);
  }

  return (
    <RowGroup>
      <ActionRow
        icon="bluetooth-connect"
        title="Find a Bluetooth device"
        description="Pair it here, not in system settings"
        trailingIcon="chevron-right"
        isDisabled={isAwaitingSystemScreen}
        onPress={() => startPairingAs('central')}
      />
      {hasSystemPairing && (
        <ActionRow
          icon="laptop"
          title="Let a computer find this device"
          trailingIcon="chevron-right"
          isDisabled={isAwaitingSystemScreen}
          onPress={() => startPairingAs('peripheral')}
        />
      )}
      {status !== 'idle' && !isAwaitingSystemScreen && (
        <BluetoothPairingSheet
          status={status}
          onRetry={() => startPairingAs(latestRole)}
          onClose={stopPairing}
        />
      )}
    </RowGroup>
  );
}
