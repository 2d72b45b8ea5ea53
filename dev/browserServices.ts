import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBrowserAudioServices } from './browserAudio';
import { openBrowserDatabase } from './browserDatabase';
import { browserFileService } from './browserFiles';
import { createBrowserMidiOut } from './browserMidiOut';
import type { Billing } from '../src/services/billing/billing';
import { createExpoDevice } from '../src/services/expoDevice';
import type { Services } from '../src/services/services';

export function createBrowserServices(billing: Billing): Services {
  return {
    audio: createBrowserAudioServices(),
    midiOut: createBrowserMidiOut(),
    billing,
    openSqlDatabase: openBrowserDatabase,
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    files: browserFileService,
    device: {
      ...createExpoDevice(),
      // react-native-web does not implement the APIs behind these three.
      isScreenReaderEnabled: async () => false,
      setSystemTheme: () => undefined,
      setScreenReaderFocus: () => undefined,
      openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
    },
  };
}
