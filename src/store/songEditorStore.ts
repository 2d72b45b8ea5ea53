import { createStore, type StoreApi } from 'zustand/vanilla';

import { wrapStorageError, type StorageError } from '../database/storageError';
import { canRestoreSnapshot, removeCardsWithMissingVoicings } from '../music/song/cardEdits';
import { EMPTY_HARMONY, type Harmony, updateHarmony } from '../music/song/songHarmony';
import type { Song } from '../types/song';
import type { Voicing } from '../types/voicing';
import { assertStorableSong } from './data/assertStorableSong';
import { listUnsavedDrafts, type DataContext, type SongDraft } from './data/dataContext';
import { loadDraft, releaseSavedDrafts, saveDrafts } from './data/songDrafts';
import { createSongHistory, type HistoryDirection, type SongHistory } from './data/songHistory';
import { reconcileSelection, type SongCursor, type SongSelection } from './data/songSelection';
import { appendCustomVoicings, type VoicingStore } from './voicingStore';

export type SongEdit = (song: Song) => Song;

export interface EditOptions {
  /** Custom voicings that the edit starts to use. They are saved in the same transaction. */
  newVoicings?: readonly Voicing[];
  /** Consecutive edits with the same ID, such as keystrokes in one field, form one undo step. */
  undoGroupId?: string;
}

export interface SongEditorState extends SongSelection {
  song: Song | null;
  /** The chords and key of `song`. It keeps its identity through edits that change no chord. */
  harmony: Harmony;
  canUndo: boolean;
  canRedo: boolean;
  /** The last failed save, for as long as any song has unsaved edits, also after it is closed. */
  saveError: StorageError | null;
  openSong(songId: string): Promise<void>;
  /** Does nothing when another song has been opened since. */
  closeSong(songId: string): void;
  /**
   * Shows the edit at once and saves it; a failed save sets `saveError`. Throws and changes
   * nothing when `edit` throws or returns an invalid song.
   */
  applyEdit(edit: SongEdit, options?: EditOptions): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Saves all unsaved edits and updates `saveError`. Never rejects. */
  saveEdits(): Promise<void>;
  /** An active loop moves to the section of `cursor`, and ends when `cursor` is null. */
  setCursor(cursor: SongCursor | null): void;
  setLoopedSectionId(sectionId: string | null): void;
}

export type SongEditorStore = StoreApi<SongEditorState>;

/** The store, and the calls by which the song list reports its committed changes. */
export interface SongEditor {
  store: SongEditorStore;
  handleDraftEdited(draft: SongDraft): void;
  handleSongDeleted(songId: string): void;
}

interface EditingSession {
  draft: SongDraft;
  history: SongHistory;
}

const CLOSED_STATE = {
  song: null,
  harmony: EMPTY_HARMONY,
  cursor: null,
  loopedSectionId: null,
  canUndo: false,
  canRedo: false,
};

export function createSongEditor(context: DataContext, voicingStore: VoicingStore): SongEditor {
  let session: EditingSession | null = null;
  let requestedSongId: string | null = null;

  const store = createStore<SongEditorState>()(() => ({
    ...CLOSED_STATE,
    saveError: null,
    openSong,
    closeSong,
    applyEdit,
    saveEdits,
    undoEdit: () => applyHistoryStep('undo'),
    redoEdit: () => applyHistoryStep('redo'),
    setCursor,
    setLoopedSectionId: (loopedSectionId) => updateSelection({ loopedSectionId }),
  }));

  voicingStore.subscribe(() => {
    if (session) publishSession(session);
  });

  function getHarmony(song: Song): Harmony {
    return updateHarmony(store.getState().harmony, song, voicingStore.getState().voicingsById);
  }

  function openSong(songId: string): Promise<void> {
    requestedSongId = songId;
    return context.database.runQuery(async (connection) => {
      const draft = await loadDraft(context, connection, songId);
      if (requestedSongId === songId && draft !== session?.draft) {
        context.draftsBySongId.set(songId, draft);
        setSession({ draft, history: createSongHistory(draft.song) });
      }
    });
  }

  function closeSong(songId: string): void {
    if (requestedSongId === songId) {
      requestedSongId = null;
    }
    if (session?.draft.song.id === songId) {
      setSession(null);
    }
  }

  function setSession(nextSession: EditingSession | null): void {
    session = nextSession;
    releaseSavedDrafts(context, session?.draft.song.id);
    const song = session?.draft.song;
    store.setState(song ? { ...CLOSED_STATE, song, harmony: getHarmony(song) } : CLOSED_STATE);
  }

  function setCursor(cursor: SongCursor | null): void {
    const isLooping = store.getState().loopedSectionId !== null;
    updateSelection({ cursor, loopedSectionId: isLooping && cursor ? cursor.sectionId : null });
  }

  /** The playhead lags an edit by up to a bar, so `changes` can refer to a removed record. */
  function updateSelection(changes: Partial<SongSelection>): void {
    const { song, cursor, loopedSectionId } = store.getState();
    if (song) {
      store.setState(reconcileSelection({ cursor, loopedSectionId, ...changes }, song));
    }
  }

  function applyEdit(edit: SongEdit, { newVoicings = [], undoGroupId }: EditOptions = {}): void {
    if (!session) {
      throw new Error('applyEdit requires an open song');
    }
    const previousSong = session.draft.song;
    const song = edit(previousSong);
    if (song === previousSong) {
      return;
    }
    assertStorableSong({ song, previousSong, newVoicings }, voicingStore.getState().voicingsById);
    context.unsavedVoicings.push(...newVoicings);
    appendCustomVoicings(voicingStore, newVoicings);
    session.history.recordSong(song, undoGroupId);
    replaceSong(session, song);
  }

  function canApplyStep({ draft, history }: EditingSession, direction: HistoryDirection): boolean {
    const snapshot = history.peekStep(direction);
    const { voicingsById } = voicingStore.getState();
    return snapshot !== null && canRestoreSnapshot(draft.song, snapshot, voicingsById);
  }

  function applyHistoryStep(direction: HistoryDirection): void {
    if (!session || !canApplyStep(session, direction)) return;
    const snapshot = session.history.applyStep(direction);
    const { voicingsById } = voicingStore.getState();
    replaceSong(session, removeCardsWithMissingVoicings(snapshot, voicingsById));
  }

  function replaceSong(openSession: EditingSession, song: Song): void {
    openSession.draft.song = { ...song, updatedAt: context.getNow().toISOString() };
    void saveEdits();
    publishSession(openSession);
  }

  function publishSession(openSession: EditingSession): void {
    const { song } = openSession.draft;
    store.setState((state) => ({
      song,
      harmony: getHarmony(song),
      canUndo: canApplyStep(openSession, 'undo'),
      canRedo: canApplyStep(openSession, 'redo'),
      ...reconcileSelection(state, song),
    }));
  }

  async function saveEdits(): Promise<void> {
    try {
      await saveDrafts(context);
      setSaveError(null);
    } catch (error) {
      setSaveError(wrapStorageError(error, 'statementFailed'));
    }
  }

  function setSaveError(error: StorageError | null): void {
    store.setState({ saveError: listUnsavedDrafts(context).length > 0 ? error : null });
  }

  function handleDraftEdited(draft: SongDraft): void {
    if (session?.draft === draft) {
      session.history.recordSong(draft.song, undefined);
      publishSession(session);
    }
    setSaveError(store.getState().saveError);
  }

  function handleSongDeleted(songId: string): void {
    context.draftsBySongId.delete(songId);
    closeSong(songId);
    setSaveError(store.getState().saveError);
  }

  return { store, handleDraftEdited, handleSongDeleted };
}
