import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores } from './appStores';
import { countBeatsBeforeCursor } from './data/songSelection';
import { silenceLockedItems } from '../entitlement/silenceLockedItems';
import { arrangeSong } from '../music/arrangement/arrangeSong';
import { getTicksPerBeat } from '../music/timing';
import type { PlayableSong, TransportControls } from '../playback/transport/transport';
import type { Song } from '../types/song';
import type { Unsubscribe } from '../types/subscription';

const PREFILL_DEBOUNCE_MS = 300;

interface SongPlaybackStores extends Pick<
  AppStores,
  'songEditorStore' | 'voicingStore' | 'playbackStore'
> {
  entitlementStore: Pick<StoreApi<{ isPro: boolean }>, 'getState' | 'subscribe'>;
  playback: { transport: TransportControls };
}

/** The fields that affect the sound. Names, labels and lyrics do not. */
function listAudibleFields(song: Song | null): unknown[] {
  if (!song) return [];
  const sectionFields = song.sections.flatMap((section) => [
    section.cards,
    section.drumPresetId,
    section.bassEnabled,
    section.bassPattern,
  ]);
  return [song.tempo, song.timeSigNum, song.timeSigDen, song.instrument, ...sectionFields];
}

function createPlayableSong(stores: SongPlaybackStores, song: Song): PlayableSong {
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
export function playOpenSong(stores: SongPlaybackStores): void {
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
export function connectSongPlayback(stores: SongPlaybackStores, songId: string): Unsubscribe {
  const { songEditorStore, voicingStore, entitlementStore, playbackStore } = stores;
  const { transport } = stores.playback;
  let prefillTimer: ReturnType<typeof setTimeout> | undefined;

  /** A stopped song is arranged only once edits pause, so that they do not wait for it. */
  function updateTransport(): void {
    clearTimeout(prefillTimer);
    const { song } = songEditorStore.getState();
    if (song?.id !== songId) return;
    if (playbackStore.getState().status === 'stopped') {
      prefillTimer = setTimeout(
        () => transport.prefillCache(createPlayableSong(stores, song).arrangement),
        PREFILL_DEBOUNCE_MS,
      );
    } else {
      transport.updateSong(createPlayableSong(stores, song));
    }
  }

  const subscriptions = [
    songEditorStore.subscribe(({ song, loopedSectionId }, previous) => {
      const hasSameSound = shallow(listAudibleFields(song), listAudibleFields(previous.song));
      if (!hasSameSound || loopedSectionId !== previous.loopedSectionId) updateTransport();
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
    clearTimeout(prefillTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    if (!playbackStore.getState().isJamClockRunning) transport.stop();
  };
}
