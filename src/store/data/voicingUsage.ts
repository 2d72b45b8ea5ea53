import { listUnsavedDrafts, type DataContext } from './dataContext';
import { selectPads } from '../../database/padRepository';
import type { SqlDatabase } from '../../database/sqlDatabase';
import {
  selectSongsUsingVoicing,
  selectUnusedVoicingIds,
  type SongReference,
} from '../../database/voicingRepository';
import { listSongCards } from '../../music/song/songQueries';
import type { JamPad } from '../../types/jam';
import type { Song } from '../../types/song';

export interface VoicingUsage {
  songs: SongReference[];
  pads: JamPad[];
}

export class VoicingInUseError extends Error {
  readonly usage: VoicingUsage;

  constructor(voicingId: string, usage: VoicingUsage) {
    super(
      `Voicing "${voicingId}" is used by ${usage.songs.length} songs and ${usage.pads.length} pads`,
    );
    this.name = 'VoicingInUseError';
    this.usage = usage;
  }
}

/** Counts both the stored state and the unsaved edits of each song. */
export async function findVoicingUsage(
  context: DataContext,
  connection: SqlDatabase,
  voicingId: string,
): Promise<VoicingUsage> {
  const pads = await selectPads(connection);
  const storedSongs = await selectSongsUsingVoicing(connection, voicingId);
  const songsById = new Map(storedSongs.map((song) => [song.id, song]));
  for (const { song } of listUnsavedDrafts(context)) {
    if (listVoicingIds(song).includes(voicingId)) {
      songsById.set(song.id, { id: song.id, name: song.name });
    }
  }
  return {
    songs: [...songsById.values()],
    pads: pads.filter((pad) => pad.voicingId === voicingId),
  };
}

export async function findUnusedVoicingIds(
  context: DataContext,
  connection: SqlDatabase,
): Promise<string[]> {
  const voicingIds = await selectUnusedVoicingIds(connection);
  const draftVoicingIds = collectDraftVoicingIds(context);
  return voicingIds.filter((id) => !draftVoicingIds.has(id));
}

export function collectDraftVoicingIds(context: DataContext): Set<string> {
  return new Set(listUnsavedDrafts(context).flatMap((draft) => listVoicingIds(draft.song)));
}

export function listVoicingIds(song: Song): string[] {
  return listSongCards(song).flatMap((card) => card.voicingId ?? []);
}
