import { type ReactElement, useState } from 'react';

import { CardVoicingPicker } from './CardVoicingPicker';
import { IconButton } from '../../../components/IconButton';
import { formatLastCards } from '../../../components/song/formatLastCards';
import { useSongEditor, useVoicings } from '../../../hooks/useStores';
import { arrangeCardAudition } from '../../../music/arrangement/previews';
import { getSectionIndex } from '../../../music/song/songQueries';
import type { ChordCard, Song } from '../../../types/song';
import { useAddCards } from '../useAddCards';
import { type ArrangePreview, useSongPreview } from '../useSongPreview';

interface AddCardSheetProps {
  sectionId: string;
  /** Called on closing, when at least one card was added. */
  onAdded: () => void;
  onClose: () => void;
}

function getSectionCards(song: Song, sectionId: string): ChordCard[] {
  return song.sections[getSectionIndex(song, sectionId)].cards;
}

/** Stays open after a selection, so that each further chord takes one tap. */
export function AddCardSheet({
  sectionId,
  onAdded,
  onClose,
}: AddCardSheetProps): ReactElement | null {
  const [addedCardCount, setAddedCardCount] = useState(0);
  const song = useSongEditor((state) => state.song);
  const undoEdit = useSongEditor((state) => state.undoEdit);
  const voicingsById = useVoicings((state) => state.voicingsById);
  const addCards = useAddCards(sectionId);
  const { auditionEdit } = useSongPreview('addedCard');

  if (!song) return null;
  const cards = getSectionCards(song, sectionId);

  const arrangeLastCard: ArrangePreview = (editedSong) => {
    const [lastCard] = getSectionCards(editedSong, sectionId).slice(-1);
    return arrangeCardAudition(editedSong, lastCard, voicingsById);
  };

  function addCard(voicingId: string | null): void {
    if (!addCards([voicingId])) return;
    setAddedCardCount((count) => count + 1);
    auditionEdit(arrangeLastCard);
  }

  function undoLastCard(): void {
    undoEdit();
    setAddedCardCount((count) => count - 1);
  }

  function closeSheet(): void {
    if (addedCardCount > 0) onAdded();
    onClose();
  }

  const undoButton = (
    <IconButton
      icon="undo"
      accessibilityLabel="Undo last chord"
      isDisabled={addedCardCount === 0}
      onPress={undoLastCard}
    />
  );

  return (
    <CardVoicingPicker
      title="Add chords"
      subtitle={cards.length > 0 ? formatLastCards(cards, voicingsById) : 'Add as many as you like'}
      song={song}
      position={{ sectionId, cardIndex: cards.length }}
      headerTrailing={undoButton}
      onSelect={addCard}
      onClose={closeSheet}
    />
  );
}
