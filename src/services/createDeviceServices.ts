import AsyncStorage from '@react-native-async-storage/async-storage';

import { createExpoAudioServices } from './audio/expoAudioServices';
import type { Billing } from './billing/billing';
import { openExpoDatabase } from './expoDatabase';
import { createExpoDevice } from './expoDevice';
import { expoSecureStorage } from './expoSecureStorage';
import { expoFileService } from './files/expoFileService';
import { createNativeMidiOut } from './midi/nativeMidiOut';
import type { Services } from './services';

export function createDeviceServices(billing: Billing): Services {
  return {
    audio: createExpoAudioServices(),
    midiOut: createNativeMidiOut(),
    billing,
    openSqlDatabase: openExpoDatabase,
    keyValueStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    files: expoFileService,
    device: createExpoDevice(),
  };
}
