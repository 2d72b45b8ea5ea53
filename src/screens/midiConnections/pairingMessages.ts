import { Platform } from 'react-native';

import type { IconName } from '../../components/Icon';
import type { BluetoothPairingStatus } from '../../store/bluetoothPairingStore';

export type ActivePairingStatus = Exclude<BluetoothPairingStatus, 'idle'>;
export type PairingAction = 'openSettings' | 'retry' | 'scanAgain' | 'cancel' | 'finish';

interface PairingMessage {
  /** Null while work is in progress, which shows a spinner. */
  icon: IconName | null;
  title: string;
  detail: string;
  primaryAction?: PairingAction;
  secondaryAction?: PairingAction;
}

const PERMISSION_NAME =
  Platform.OS === 'ios' ? 'Bluetooth' : 'Nearby devices (Location on Android 11 and earlier)';

const SCANNING_MESSAGE: PairingMessage = {
  icon: null,
  title: 'Looking for devices…',
  detail: 'Switch your instrument on and keep it close.',
  secondaryAction: 'cancel',
};

export const PAIRING_MESSAGES: Record<ActivePairingStatus, PairingMessage> = {
  requestingAccess: SCANNING_MESSAGE,
  scanning: SCANNING_MESSAGE,
  scanFinished: {
    icon: 'bluetooth',
    title: 'Choose a device',
    detail: "If yours isn't here, put it in pairing mode and look again.",
    secondaryAction: 'scanAgain',
  },
  nothingFound: {
    icon: 'magnify-close',
    title: 'Nothing found',
    detail: "Check that it's in Bluetooth MIDI pairing mode and not connected to anything else.",
    primaryAction: 'retry',
  },
  scanFailed: {
    icon: 'alert-circle-outline',
    title: "Couldn't start pairing",
    detail: 'Wait a moment and try again, or switch Bluetooth off and on.',
    primaryAction: 'retry',
  },
  connecting: {
    icon: null,
    title: 'Connecting…',
    detail: 'Accept the pairing request if one appears.',
  },
  connected: {
    icon: 'check',
    title: 'Connected',
    detail: "You'll find its settings under Bluetooth.",
    primaryAction: 'finish',
  },
  connectionFailed: {
    icon: 'alert-circle-outline',
    title: "Couldn't connect",
    detail: "Move closer, check that it's still on, and tap it again.",
    secondaryAction: 'scanAgain',
  },
  permissionDenied: {
    icon: 'shield-lock-outline',
    title: 'Bluetooth permission needed',
    detail: `Chordlark uses it only to reach MIDI instruments and computers. Allow ${PERMISSION_NAME} in Settings, then try again.`,
    primaryAction: 'openSettings',
    secondaryAction: 'retry',
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    detail: "Switch it on in this device's settings, then try again.",
    primaryAction: 'retry',
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    detail:
      'This version of Android finds Bluetooth devices only while Location is on. Chordlark never reads your location.',
    primaryAction: 'retry',
  },
  unsupported: {
    icon: 'bluetooth-off',
    title: 'No Bluetooth MIDI on this device',
    detail: 'Connect with a USB cable instead.',
    primaryAction: 'finish',
  },
};
