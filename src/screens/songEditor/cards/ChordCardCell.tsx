import { memo, type ReactElement } from 'react';

import { getCardText } from '../../../components/song/cardText';
import { ChordCardFace } from '../../../components/song/ChordCardFace';
import { Touchable } from '../../../components/Touchable';
import { getCardMuteReason } from '../../../entitlement/locks';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro, usePlaybackState, useSongEditor, useVoicings } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { moveCard } from '../../../music/song/cardEdits';
import { getCardVoicing } from '../../../music/song/songQueries';
import { findCursorCardId } from '../../../store/data/songSelection';
import { selectCardBeatIndex } from '../../../store/playbackStore';
import { getChordColor } from '../../../theme/chordColors';
import type { ChordCard } from '../../../types/song';
import { getMoveActionProps, LONG_PRESS_DELAY_MS } from '../reordering';

interface ChordCardCellProps {
  card: ChordCard;
  sectionId: string;
  cardIndex: number;
  isLast: boolean;
  onOpen: (cardId: string) => void;
}

/** Subscribes to the playhead and the cursor itself, so that they render no other card. */
export const ChordCardCell = memo(function ChordCardCell({
  card,
  sectionId,
  cardIndex,
  isLast,
  onOpen,
}: ChordCardCellProps): ReactElement {
  const { colors } = useTheme();
  const editSong = useSongEdit();
  const isPro = useIsPro();
  const voicingsById = useVoicings((state) => state.voicingsById);
  const playingBeatIndex = usePlaybackState((state) => selectCardBeatIndex(state, card.id));
  const hasCursor = useSongEditor(
    ({ song, cursor }) => song !== null && findCursorCardId(song, cursor) === card.id,
  );
  const setCursor = useSongEditor((state) => state.setCursor);

  const voicing = getCardVoicing(card, voicingsById);
  const muteReason = getCardMuteReason(card, voicingsById, isPro);
  const isMuted = muteReason !== null;
  const { title, caption, accessibilityLabel } = getCardText(card, voicing, muteReason);
  const moveActionProps = getMoveActionProps({
    isFirst: cardIndex === 0,
    isLast,
    onMove: (indexOffset) => editSong((song) => moveCard(song, card.id, cardIndex + indexOffset)),
  });

  function selectCard(): void {
    setCursor({ sectionId, cardId: card.id });
  }

  function openCard(): void {
    selectCard();
    onOpen(card.id);
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={hasCursor ? 'Play starts here' : undefined}
      aria-selected={hasCursor}
      {...moveActionProps}
      onPress={openCard}
      onLongPress={selectCard}
      delayLongPress={LONG_PRESS_DELAY_MS}
    >
      <ChordCardFace
        title={title}
        caption={caption}
        color={voicing && !isMuted ? getChordColor(voicing.root) : colors.secondary}
        beatCount={card.beats}
        playingBeatIndex={playingBeatIndex}
        isMuted={isMuted}
        hasCursor={hasCursor}
      />
    </Touchable>
  );
});
