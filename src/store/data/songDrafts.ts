import {
  hasUnsavedEdits,
  listUnsavedDrafts,
  type DataContext,
  type SongDraft,
} from './dataContext';
import { selectSong, updateSong } from '../../database/songRepository';
import type { StoredSong } from '../../database/songRows';
import type { SqlDatabase } from '../../database/sqlDatabase';

/** Returns the registered draft, or else an unregistered draft of the stored song. */
export async function loadDraft(
  context: DataContext,
  connection: SqlDatabase,
  songId: string,
): Promise<SongDraft> {
  const draft = context.draftsBySongId.get(songId);
  if (draft) {
    return draft;
  }
  const stored = await selectSong(connection, songId);
  return { song: stored.song, stored };
}

/** Saves every draft that has unsaved edits, so that each save also retries earlier failures. */
export async function saveDrafts(context: DataContext): Promise<void> {
  await context.database.runTransaction(
    async (connection) => {
      // An edit made during this transaction can use voicings that only the next one inserts.
      const snapshots = listUnsavedDrafts(context).map((draft) => ({ draft, song: draft.song }));
      const baselinesByDraft = new Map<SongDraft, StoredSong>();
      for (const { draft, song } of snapshots) {
        baselinesByDraft.set(draft, await updateSong(connection, draft.stored, song));
      }
      return baselinesByDraft;
    },
    (baselinesByDraft) => {
      for (const [draft, stored] of baselinesByDraft) {
        draft.stored = stored;
      }
    },
  );
}

export function releaseSavedDrafts(context: DataContext, openSongId: string | undefined): void {
  for (const [songId, draft] of context.draftsBySongId) {
    if (songId !== openSongId && !hasUnsavedEdits(draft)) {
      context.draftsBySongId.delete(songId);
    }
  }
}
