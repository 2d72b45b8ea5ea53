import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CardControls } from './CardControls';
import { CardVoicingPicker } from './CardVoicingPicker';
import { useCardPreview } from './useCardPreview';
import { Button } from '../../../components/Button';
import { PlayButton } from '../../../components/PlayButton';
import { Sheet } from '../../../components/Sheet';
import { getCardMuteReason } from '../../../entitlement/locks';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro, useSongEditor, useVoicings } from '../../../hooks/useStores';
import { duplicateCard, removeCard, updateCard } from '../../../music/song/cardEdits';
import { findCardLocation, getCardVoicing } from '../../../music/song/songQueries';
import type { CardChanges } from '../../../music/song/songRecords';
import { formatVoicingDescription } from '../../../music/voicingLabels';
import type { SongEdit } from '../../../store/songEditorStore';
import { getChordColor } from '../../../theme/chordColors';
import { MutedNotice } from '../MutedNotice';

interface ChordCardSheetProps {
  cardId: string;
  onClose: () => void;
}

export function ChordCardSheet({ cardId, onClose }: ChordCardSheetProps): ReactElement | null {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const song = useSongEditor((state) => state.song);
  const voicingsById = useVoicings((state) => state.voicingsById);
  const isPro = useIsPro();
  const editSong = useSongEdit();
  const { isPreviewPlaying, togglePreview, auditionEdit } = useCardPreview(cardId);

  const location = song && findCardLocation(song, cardId);
  if (!song || !location) return null;
  const { section, card, cardIndex } = location;
  const voicing = getCardVoicing(card, voicingsById);
  const muteReason = getCardMuteReason(card, voicingsById, isPro);

  function changeCard(changes: CardChanges): void {
    if (editSong((currentSong) => updateCard(currentSong, cardId, changes))) auditionEdit();
  }

  function changeVoicing(voicingId: string | null): void {
    setIsPickerOpen(false);
    changeCard({ voicingId });
  }

  function editAndClose(edit: SongEdit): void {
    if (editSong(edit)) onClose();
  }

  const playButton = voicing && !muteReason && (
    <PlayButton
      accessibilityLabel={`${isPreviewPlaying ? 'Stop' : 'Play'} ${voicing.name}`}
      icon={isPreviewPlaying ? 'stop' : 'play'}
      color={getChordColor(voicing.root)}
      isFilled
      onPress={togglePreview}
    />
  );
  const changeButton = (
    <Button
      label="Change"
      accessibilityLabel="Change chord"
      onPress={() => setIsPickerOpen(true)}
    />
  );
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Duplicate"
        icon="content-copy"
        onPress={() => editAndClose((currentSong) => duplicateCard(currentSong, cardId))}
        className="min-w-[45%] grow"
      />
      <Button
        label="Remove"
        icon="trash-can-outline"
        variant="danger"
        onPress={() => editAndClose((currentSong) => removeCard(currentSong, cardId))}
        className="min-w-[45%] grow"
      />
    </View>
  );

  return (
    <>
      <Sheet
        title={voicing?.name ?? 'Rest'}
        subtitle={voicing ? formatVoicingDescription(voicing) : 'Only the drums play'}
        headerLeading={playButton}
        headerTrailing={changeButton}
        footer={footer}
        onClose={onClose}
      >
        {muteReason && <MutedNotice feature={muteReason} />}
        <CardControls
          section={section}
          card={card}
          beatsPerBar={song.timeSigNum}
          onChange={changeCard}
        />
      </Sheet>
      {isPickerOpen && (
        <CardVoicingPicker
          title="Change chord"
          song={song}
          position={{ sectionId: section.id, cardIndex }}
          selectedVoicingId={voicing?.id}
          onSelect={changeVoicing}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
