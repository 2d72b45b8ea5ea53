import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeAudio } from '../audio.fake';
import { createFakeFileService } from '../files.fake';
import { createFakeKeyValueStorage } from '../keyValueStorage.fake';
import { createFakeMidiOut } from '../midi.fake';
import { FakeSqlite } from '../sqlite.fake';

/** A freshly installed device. `sqlite` exposes the statement log and fault injection. */
export function createTestServices() {
  const sqlite = new FakeSqlite();
  return {
    sqlite,
    openSqlDatabase: sqlite.open,
    audio: createFakeAudio(),
    midiOut: createFakeMidiOut(),
    billing: createFakeBilling(createFakeKeyValueStorage()),
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    files: createFakeFileService(),
    device: {
      appVersion: '1.0.0',
      hideSplashScreen: jest.fn(),
      isScreenReaderEnabled: jest.fn(async () => false),
      openSystemSettings: jest.fn(),
      playHapticImpact: jest.fn(),
      setScreenAwake: jest.fn(),
      setScreenReaderFocus: jest.fn(),
      setSystemTheme: jest.fn(),
    },
  };
}
