import type { AppStores } from './appStores';
import { countBeatsBeforeCursor } from './data/songSelection';
import { silenceLockedItems } from '../entitlement/silenceLockedItems';
import { arrangeSong } from '../music/arrangement/arrangeSong';
import { getTicksPerBeat } from '../music/timing';
import type { PlayableSong } from '../playback/transport/transport';
import type { Song } from '../types/song';
import type { Unsubscribe } from '../types/subscription';

function createPlayableSong(stores: AppStores, song: Song): PlayableSong {
  const { voicingsById } = stores.voicingStore.getState();
  const { isPro } = stores.entitlementStore.getState();
  return {
    songId: song.id,
    title: song.name,
    arrangement: arrangeSong(silenceLockedItems(song, voicingsById, isPro), voicingsById),
    loopSectionId: stores.songEditorStore.getState().loopedSectionId,
  };
}

/** Plays from the cursor, or from the start when no card follows the cursor. */
export function playOpenSong(stores: AppStores): void {
  const { song, cursor } = stores.songEditorStore.getState();
  if (!song) return;
  const playableSong = createPlayableSong(stores, song);
  const cursorTick = countBeatsBeforeCursor(song, cursor) * getTicksPerBeat(song);
  const startTick = cursorTick < playableSong.arrangement.durationTicks ? cursorTick : 0;
  stores.playback.transport.playSong(playableSong, startTick);
}

/**
 * Passes every change that affects the sound of the open song `songId` to the transport.
 * Unsubscribing stops that song, and leaves Jam's clock running.
 */
export function connectSongPlayback(stores: AppStores, songId: string): Unsubscribe {
  const { songEditorStore, voicingStore, entitlementStore, playbackStore } = stores;
  const { transport } = stores.playback;

  function updateTransport(): void {
    const { song } = songEditorStore.getState();
    if (song?.id !== songId) return;
    const playableSong = createPlayableSong(stores, song);
    transport.updateSong(playableSong);
    transport.prefillCache(playableSong.arrangement);
  }

  const subscriptions = [
    songEditorStore.subscribe(({ song, loopedSectionId }, previous) => {
      if (song !== previous.song || loopedSectionId !== previous.loopedSectionId) updateTransport();
    }),
    voicingStore.subscribe(({ voicingsById }, previous) => {
      if (voicingsById !== previous.voicingsById) updateTransport();
    }),
    entitlementStore.subscribe(({ isPro }, previous) => {
      if (isPro !== previous.isPro) updateTransport();
    }),
  ];
  updateTransport();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    if (!playbackStore.getState().isJamClockRunning) transport.stop();
  };
}
