import { useState } from 'react';

import { isVoicingLocked } from '../../../entitlement/locks';
import { silenceLockedItems } from '../../../entitlement/silenceLockedItems';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro, useStores, useVoicings } from '../../../hooks/useStores';
import { arrangeSequencePreview } from '../../../music/arrangement/previews';
import { listSongCards } from '../../../music/song/songQueries';
import { transposeSong, type Transposition } from '../../../music/song/transposeSong';
import type { Arrangement } from '../../../types/arrangement';
import type { ChordCard, Song } from '../../../types/song';
import type { Voicing } from '../../../types/voicing';
import { useSongPreview } from '../useSongPreview';

interface TranspositionControls {
  semitones: number;
  transposition: Transposition;
  /** False when every card is muted. */
  canPreview: boolean;
  isPreviewPlaying: boolean;
  changeSemitones: (semitones: number) => void;
  togglePreview: () => void;
  confirmTransposition: () => void;
}

function listAudibleCards({ song, voicingsById }: Transposition, isPro: boolean): ChordCard[] {
  const cards = listSongCards(silenceLockedItems(song, voicingsById, isPro));
  return cards.filter(({ voicingId }) => voicingId !== null);
}

function arrangeTransposition(transposition: Transposition, isPro: boolean): Arrangement | null {
  const cards = listAudibleCards(transposition, isPro);
  if (cards.length === 0) return null;
  return arrangeSequencePreview(transposition.song, cards, transposition.voicingsById);
}

/** A pending transposition of `song`. Nothing is saved before `confirmTransposition`. */
export function useTransposition(song: Song, onApplied: () => void): TranspositionControls {
  const [semitones, setSemitones] = useState(0);
  const { entitlementStore } = useStores();
  const voicingsById = useVoicings((state) => state.voicingsById);
  const isPro = useIsPro();
  const editSong = useSongEdit();
  const runWhenUnlocked = useProGate();
  const preview = useSongPreview('transposition');
  const transposition = createTransposition(semitones);

  /** Reads the store, so that a purchase made on confirming reuses the factory voicings. */
  function isVoicingUnlocked(voicing: Voicing): boolean {
    return !isVoicingLocked(voicing, entitlementStore.getState().isPro);
  }

  function createTransposition(semitoneOffset: number): Transposition {
    return transposeSong(song, semitoneOffset, voicingsById, isVoicingUnlocked, new Date());
  }

  function changeSemitones(nextSemitones: number): void {
    setSemitones(nextSemitones);
    preview.playPreview(() => arrangeTransposition(createTransposition(nextSemitones), isPro));
  }

  function applyTransposition(): void {
    const { song: transposedSong, newVoicings } = createTransposition(semitones);
    if (editSong(() => transposedSong, { newVoicings })) onApplied();
  }

  return {
    semitones,
    transposition,
    canPreview: listAudibleCards(transposition, isPro).length > 0,
    isPreviewPlaying: preview.isPreviewPlaying,
    changeSemitones,
    togglePreview: () => preview.togglePreview(() => arrangeTransposition(transposition, isPro)),
    confirmTransposition: () =>
      runWhenUnlocked('voicing', transposition.hasLockedVoicing, applyTransposition),
  };
}
