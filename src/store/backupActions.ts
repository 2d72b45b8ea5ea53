import type { PadStore } from './padStore';
import { savePads } from '../database/padRepository';
import { insertSongs, selectAllSongs } from '../database/songRepository';
import type { SqlDatabase } from '../database/sqlDatabase';
import { insertCustomVoicings } from '../database/voicingRepository';
import type { DataContext } from './data/dataContext';
import { appendSummaries, type SongListStore } from './songListStore';
import { appendCustomVoicings, type VoicingStore } from './voicingStore';
import type { UserData } from '../formats/backup/backupFormat';
import { planRestore, type RestoreSummary } from '../formats/backup/planRestore';
import { readBackup } from '../formats/backup/readBackup';
import { writeBackup } from '../formats/backup/writeBackup';
import { sortPads } from '../music/jam/padSlots';

export interface BackupActions {
  /** Includes unsaved edits and writes nothing to the database. */
  createBackup(): Promise<Uint8Array>;
  /** Rejects with an `ImportError` or a `StorageError`, and then changes nothing. */
  restoreBackup(bytes: Uint8Array): Promise<RestoreSummary>;
}

export function createBackupActions(
  context: DataContext,
  voicingStore: VoicingStore,
  padStore: PadStore,
  songListStore: SongListStore,
): BackupActions {
  async function readUserData(connection: SqlDatabase): Promise<UserData> {
    const storedSongs = await selectAllSongs(connection);
    return {
      voicings: voicingStore.getState().customVoicings,
      pads: padStore.getState().pads,
      songs: storedSongs.map((song) => context.draftsBySongId.get(song.id)?.song ?? song),
    };
  }

  async function createBackup(): Promise<Uint8Array> {
    return writeBackup(await context.database.runQuery(readUserData));
  }

  async function restoreBackup(bytes: Uint8Array): Promise<RestoreSummary> {
    const backup = readBackup(bytes);
    const { summary } = await context.database.runTransaction(
      async (connection) => {
        const plan = planRestore(await readUserData(connection), backup);
        await insertCustomVoicings(connection, plan.additions.voicings);
        await insertSongs(connection, plan.additions.songs);
        await savePads(connection, [], plan.additions.pads);
        return plan;
      },
      ({ additions }) => {
        appendCustomVoicings(voicingStore, additions.voicings);
        appendSummaries(songListStore, additions.songs);
        padStore.setState(({ pads }) => ({ pads: sortPads([...pads, ...additions.pads]) }));
      },
    );
    return summary;
  }

  return { createBackup, restoreBackup };
}
