import { createBackupActions, type BackupActions } from './backupActions';
import { openDatabase } from '../database/openDatabase';
import { selectPads } from '../database/padRepository';
import { selectSongSummaries } from '../database/songRepository';
import type { OpenSqlDatabase } from '../database/sqlDatabase';
import { selectCustomVoicings } from '../database/voicingRepository';
import { createDataContext } from './data/dataContext';
import { createPadStore, type PadStore } from './padStore';
import { createSongEditor, type SongEditorStore } from './songEditorStore';
import { createSongListStore, type SongListStore } from './songListStore';
import { createVoicingStore, type VoicingStore } from './voicingStore';

export interface DataStores {
  voicingStore: VoicingStore;
  padStore: PadStore;
  songListStore: SongListStore;
  songEditorStore: SongEditorStore;
  backupActions: BackupActions;
}

/** Opens the database and loads the stores. Rejects with a `StorageError`, and can be retried. */
export async function createDataStores(
  openSqlDatabase: OpenSqlDatabase,
  getNow: () => Date,
): Promise<DataStores> {
  const context = createDataContext(await openDatabase(openSqlDatabase), getNow);
  const { database } = context;
  const customVoicings = await database.runQuery(selectCustomVoicings);
  const pads = await database.runQuery(selectPads);
  const summaries = await database.runQuery(selectSongSummaries);

  const voicingStore = createVoicingStore(context, customVoicings);
  const padStore = createPadStore(database, pads);
  const songEditor = createSongEditor(context, voicingStore);
  const songListStore = createSongListStore(context, voicingStore, songEditor, summaries);
  return {
    voicingStore,
    padStore,
    songListStore,
    songEditorStore: songEditor.store,
    backupActions: createBackupActions(context, voicingStore, padStore, songListStore),
  };
}
