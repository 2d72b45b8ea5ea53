import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playback } from '../playback/playback';
import { STOPPED_TRANSPORT_STATE, type PlaybackState } from '../playback/playbackState';

/** A read-only mirror of `Playback`. Every field is a primitive, so selectors compare by value. */
export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(playback: Playback): PlaybackStore {
  const store = createStore<PlaybackState>(() => ({
    ...STOPPED_TRANSPORT_STATE,
    activePreviewId: null,
  }));
  playback.addStateListener((changes) => store.setState(changes));
  return store;
}

/** The beat that is playing within the card, or null while the playhead is elsewhere. */
export function selectCardBeatIndex(state: PlaybackState, cardId: string): number | null {
  return state.cardId === cardId ? state.beatIndex : null;
}
