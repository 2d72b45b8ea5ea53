import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStores } from '../../store/appStores';
import type { SongCursor } from '../../store/data/songSelection';
import type { Unsubscribe } from '../../types/subscription';

interface ViewportState {
  /** The section, and optionally the card, to keep in view. Null for the first section. */
  target: SongCursor | null;
  /** Set by Play and cleared by a touch, so that the view never moves under the user. */
  isFollowingPlayhead: boolean;
  showSection(sectionId: string): void;
  /** Moves the cursor to the start of the section and shows it. */
  selectSection(sectionId: string): void;
  startFollowing(): void;
  stopFollowing(): void;
}

/** What part of the open song is in view. One store lives as long as one editor. */
export type ViewportStore = StoreApi<ViewportState>;

export function createViewportStore({ songEditorStore, playbackStore }: AppStores): ViewportStore {
  return createStore<ViewportState>((set) => ({
    target: null,
    isFollowingPlayhead: false,
    showSection: (sectionId) => set({ target: { sectionId, cardId: null } }),
    selectSection(sectionId) {
      const target = { sectionId, cardId: null };
      songEditorStore.getState().setCursor(target);
      set({ target, isFollowingPlayhead: false });
    },
    startFollowing() {
      const { sectionId, cardId } = playbackStore.getState();
      set({ isFollowingPlayhead: true });
      if (sectionId !== null) set({ target: { sectionId, cardId } });
    },
    stopFollowing: () => set({ isFollowingPlayhead: false }),
  }));
}

/** Shows each card that the cursor or the followed playhead enters. */
export function connectViewport(viewportStore: ViewportStore, stores: AppStores): Unsubscribe {
  const unsubscribeFromCursor = stores.songEditorStore.subscribe(({ cursor }, previous) => {
    if (cursor?.cardId && cursor !== previous.cursor) viewportStore.setState({ target: cursor });
  });
  const unsubscribeFromPlayhead = stores.playbackStore.subscribe(
    ({ sectionId, cardId }, previous) => {
      const hasEnteredCard = sectionId !== null && cardId !== previous.cardId;
      if (hasEnteredCard && viewportStore.getState().isFollowingPlayhead) {
        viewportStore.setState({ target: { sectionId, cardId } });
      }
    },
  );

  return () => {
    unsubscribeFromCursor();
    unsubscribeFromPlayhead();
  };
}
