import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';

import { BluetoothDeviceList } from './BluetoothDeviceList';
import { type ActivePairingStatus, PAIRING_MESSAGES, type PairingAction } from './pairingMessages';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';

interface BluetoothPairingSheetProps {
  status: ActivePairingStatus;
  onRetry: () => void;
  onClose: () => void;
}

export function BluetoothPairingSheet({
  status,
  onRetry,
  onClose,
}: BluetoothPairingSheetProps): ReactElement {
  const { device } = useServices();
  const { colors } = useTheme();
  const { icon, title, detail, primaryAction, secondaryAction } = PAIRING_MESSAGES[status];
  const buttonsByAction: Record<PairingAction, { label: string; onPress: () => void }> = {
    openSettings: { label: 'Open Settings', onPress: device.openSystemSettings },
    retry: { label: 'Try again', onPress: onRetry },
    scanAgain: { label: 'Look again', onPress: onRetry },
    cancel: { label: 'Cancel', onPress: onClose },
    finish: { label: 'Done', onPress: onClose },
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Sheet title="Bluetooth MIDI" onClose={onClose}>
      <View className="items-center gap-1 pb-2">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full border border-border bg-control">
          {icon ? (
            <Icon name={icon} size={30} tone={status === 'connected' ? 'success' : 'primary'} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </View>
        <AppText role="heading" variant="item" className="text-center">
          {title}
        </AppText>
        <AppText tone="secondary" className="max-w-[420px] text-center">
          {detail}
        </AppText>
      </View>
      <BluetoothDeviceList />
      {primaryAction && <Button variant="primary" {...buttonsByAction[primaryAction]} />}
      {secondaryAction && <Button {...buttonsByAction[secondaryAction]} />}
    </Sheet>
  );
}
