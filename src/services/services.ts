import type { OpenSqlDatabase } from '../database/sqlDatabase';
import type { AudioServices } from './audio/audioServices';
import type { Billing } from './billing/billing';
import type { Device } from './device';
import type { FileService } from './files/files';
import type { KeyValueStorage } from './keyValueStorage';
import type { MidiOut } from './midi/midiOut';

/** Everything that touches the device. An entry point creates it and passes it to `App`. */
export interface Services {
  audio: AudioServices;
  midiOut: MidiOut;
  billing: Billing;
  openSqlDatabase: OpenSqlDatabase;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: FileService;
  device: Device;
}
