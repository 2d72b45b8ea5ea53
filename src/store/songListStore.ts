import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SongEdit, SongEditor } from './songEditorStore';
import { appendCustomVoicings, type VoicingStore } from './voicingStore';
import {
  deleteSongRows,
  insertSongs,
  selectOpeningVoicingIds,
  updateSong,
} from '../database/songRepository';
import { insertCustomVoicings } from '../database/voicingRepository';
import { renameSong } from '../music/song/songEdits';
import { createSong, duplicateSong } from '../music/song/songRecords';
import type { Song, SongSummary } from '../types/song';
import type { Voicing } from '../types/voicing';
import { assertStorableSong } from './data/assertStorableSong';
import type { DataContext } from './data/dataContext';
import { loadDraft } from './data/songDrafts';
import { listVoicingIds } from './data/voicingUsage';

const OPENING_CARD_COUNT = 16;

/** An action that fails rejects and leaves the state unchanged. */
interface SongListState {
  /** Most recently updated first. */
  summaries: readonly SongSummary[];
  /** Includes the song's unsaved edits. */
  loadSong(songId: string): Promise<Song>;
  /** The voicings of the song's first few cards, with its unsaved edits. */
  loadOpeningVoicingIds(songId: string): Promise<string[]>;
  createSong(name: string): Promise<Song>;
  /** Stores a complete song and the custom voicings that it introduces in one transaction. */
  addSong(song: Song, newVoicings?: readonly Voicing[]): Promise<Song>;
  /** Edits any song. For the open song, the edit follows its unsaved edits and is one undo step. */
  editSong(songId: string, edit: SongEdit): Promise<void>;
  renameSong(songId: string, name: string): Promise<void>;
  duplicateSong(songId: string): Promise<Song>;
  deleteSong(songId: string): Promise<void>;
}

export type SongListStore = StoreApi<SongListState>;

export function createSongListStore(
  context: DataContext,
  voicingStore: VoicingStore,
  editor: SongEditor,
  summaries: readonly SongSummary[],
): SongListStore {
  const { database, getNow } = context;

  const store = createStore<SongListState>()(() => ({
    summaries: sortSummaries(summaries),
    loadSong,
    loadOpeningVoicingIds,
    addSong,
    editSong,
    deleteSong,
    createSong: async (name) => addSong(createSong(name, getNow())),
    renameSong: (songId, name) => editSong(songId, (song) => renameSong(song, name)),
    duplicateSong: async (songId) => addSong(duplicateSong(await loadSong(songId), getNow())),
  }));

  editor.store.subscribe(({ song }, { song: previousSong }) => {
    if (song && song !== previousSong && song.id === previousSong?.id) {
      updateSummary(song);
    }
  });

  function updateSummary(song: Song): void {
    store.setState({
      summaries: sortSummaries([createSummary(song), ...listOtherSummaries(song.id)]),
    });
  }

  function listOtherSummaries(songId: string): SongSummary[] {
    return store.getState().summaries.filter((summary) => summary.id !== songId);
  }

  async function loadSong(songId: string): Promise<Song> {
    const draft = await database.runQuery((connection) => loadDraft(context, connection, songId));
    return draft.song;
  }

  function loadOpeningVoicingIds(songId: string): Promise<string[]> {
    return database.runQuery(async (connection) => {
      const draft = context.draftsBySongId.get(songId);
      return draft
        ? listVoicingIds(draft.song).slice(0, OPENING_CARD_COUNT)
        : selectOpeningVoicingIds(connection, songId, OPENING_CARD_COUNT);
    });
  }

  async function addSong(song: Song, newVoicings: readonly Voicing[] = []): Promise<Song> {
    await database.runTransaction(
      async (connection) => {
        assertStorableSong({ song, newVoicings }, voicingStore.getState().voicingsById);
        await insertCustomVoicings(connection, newVoicings);
        await insertSongs(connection, [song]);
      },
      () => {
        appendCustomVoicings(voicingStore, newVoicings);
        updateSummary(song);
      },
    );
    return song;
  }

  function buildEditedSong(previousSong: Song, edit: SongEdit): Song {
    const song = { ...edit(previousSong), updatedAt: getNow().toISOString() };
    assertStorableSong(
      { song, previousSong, newVoicings: [] },
      voicingStore.getState().voicingsById,
    );
    return song;
  }

  async function editSong(songId: string, edit: SongEdit): Promise<void> {
    await database.runTransaction(
      async (connection) => {
        const draft = await loadDraft(context, connection, songId);
        const baseSong = draft.song;
        const stored = await updateSong(connection, draft.stored, buildEditedSong(baseSong, edit));
        return { draft, baseSong, stored };
      },
      ({ draft, baseSong, stored }) => {
        draft.stored = stored;
        // If the editor changed the song during the write, its queued save stores both edits.
        draft.song = draft.song === baseSong ? stored.song : buildEditedSong(draft.song, edit);
        editor.handleDraftEdited(draft);
        updateSummary(draft.song);
      },
    );
  }

  function deleteSong(songId: string): Promise<void> {
    return database.runTransaction(
      (connection) => deleteSongRows(connection, songId),
      () => {
        editor.handleSongDeleted(songId);
        store.setState({ summaries: listOtherSummaries(songId) });
      },
    );
  }

  return store;
}

/** Changes the state only. For restore, which inserts songs with other records. */
export function appendSummaries(store: SongListStore, songs: readonly Song[]): void {
  store.setState((state) => ({
    summaries: sortSummaries([...state.summaries, ...songs.map(createSummary)]),
  }));
}

function createSummary({ id, name, updatedAt, sections }: Song): SongSummary {
  return { id, name, updatedAt, sectionCount: sections.length };
}

function sortSummaries(summaries: readonly SongSummary[]): SongSummary[] {
  return [...summaries].sort((first, second) => {
    if (first.updatedAt === second.updatedAt) {
      return 0;
    }
    return first.updatedAt > second.updatedAt ? -1 : 1;
  });
}
