import type { Database } from '../../database/database';
import type { StoredSong } from '../../database/songRows';
import { insertCustomVoicings } from '../../database/voicingRepository';
import type { Song } from '../../types/song';
import type { Voicing } from '../../types/voicing';

export interface SongDraft {
  /** The song on screen. It differs from `stored.song` until its edits are saved. */
  song: Song;
  stored: StoredSong;
}

/** What the data stores share. */
export interface DataContext {
  database: Database;
  getNow: () => Date;
  /** The open song, and each closed song that has unsaved edits. */
  draftsBySongId: Map<string, SongDraft>;
  /** Custom voicings that are on screen and that the next transaction inserts. */
  unsavedVoicings: Voicing[];
}

export function createDataContext(database: Database, getNow: () => Date): DataContext {
  const unsavedVoicings: Voicing[] = [];
  return {
    database: wrapTransactions(database, unsavedVoicings),
    getNow,
    draftsBySongId: new Map(),
    unsavedVoicings,
  };
}

export function hasUnsavedEdits(draft: SongDraft): boolean {
  return draft.song !== draft.stored.song;
}

export function listUnsavedDrafts(context: DataContext): SongDraft[] {
  return [...context.draftsBySongId.values()].filter(hasUnsavedEdits);
}

/** Any action can refer to a voicing on screen, so each transaction inserts the unsaved ones first. */
function wrapTransactions(database: Database, unsavedVoicings: Voicing[]): Database {
  return {
    runQuery: database.runQuery,
    runTransaction: (task, onCommit) => {
      let insertedCount = 0;
      return database.runTransaction(
        async (connection) => {
          // An edit can append voicings while an insert is in progress.
          while (insertedCount < unsavedVoicings.length) {
            const voicings = unsavedVoicings.slice(insertedCount);
            insertedCount += voicings.length;
            await insertCustomVoicings(connection, voicings);
          }
          return task(connection);
        },
        (result) => {
          unsavedVoicings.splice(0, insertedCount);
          onCommit?.(result);
        },
      );
    },
  };
}
