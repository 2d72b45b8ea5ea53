import { temporal } from 'zundo';
import { createStore } from 'zustand/vanilla';

import type { Song } from '../../types/song';

const MAX_UNDO_STEP_COUNT = 100;

export interface SongHistory {
  /** Consecutive songs with the same `undoGroupId` form one step. */
  recordSong(song: Song, undoGroupId: string | undefined): void;
  /** Returns the song after the step, or null when there is no step in `direction`. */
  applyStep(direction: 'undo' | 'redo'): Song | null;
  getAvailability(): { canUndo: boolean; canRedo: boolean };
}

export function createSongHistory(initialSong: Song): SongHistory {
  const store = createStore<{ song: Song }>()(
    temporal(() => ({ song: initialSong }), { limit: MAX_UNDO_STEP_COUNT }),
  );
  const actions = store.temporal.getState();
  let lastUndoGroupId: string | undefined;

  return {
    recordSong(song, undoGroupId) {
      if (undoGroupId !== undefined && undoGroupId === lastUndoGroupId) {
        actions.pause();
      }
      store.setState({ song });
      actions.resume();
      lastUndoGroupId = undoGroupId;
    },
    applyStep(direction) {
      const previousState = store.getState();
      actions[direction]();
      lastUndoGroupId = undefined;
      const state = store.getState();
      return state === previousState ? null : state.song;
    },
    getAvailability() {
      const { pastStates, futureStates } = store.temporal.getState();
      return { canUndo: pastStates.length > 0, canRedo: futureStates.length > 0 };
    },
  };
}
