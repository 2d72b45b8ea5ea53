import { temporal } from 'zundo';
import { createStore } from 'zustand/vanilla';

import type { Song } from '../../types/song';

const MAX_UNDO_STEP_COUNT = 100;

export type HistoryDirection = 'undo' | 'redo';

export interface SongHistory {
  /** Consecutive songs with the same `undoGroupId` form one step. */
  recordSong(song: Song, undoGroupId: string | undefined): void;
  /** The song that `applyStep` would move to, or null when there is no step in `direction`. */
  peekStep(direction: HistoryDirection): Song | null;
  /** Returns the song after the step. */
  applyStep(direction: HistoryDirection): Song;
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
    peekStep(direction) {
      const { pastStates, futureStates } = store.temporal.getState();
      return (direction === 'undo' ? pastStates : futureStates).at(-1)?.song ?? null;
    },
    applyStep(direction) {
      actions[direction]();
      lastUndoGroupId = undefined;
      return store.getState().song;
    },
  };
}
