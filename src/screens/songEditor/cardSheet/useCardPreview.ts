import { getCardMuteReason } from '../../../entitlement/locks';
import { getCardLocation } from '../../../music/cardEdits';
import { arrangeCardAudition } from '../../../music/previews';
import { type ArrangePreview, useSongPreview } from '../useSongPreview';

interface CardPreview {
  isPreviewPlaying: boolean;
  togglePreview: () => void;
  auditionEdit: () => void;
}

/** Plays a card as it is at the time of the call. A muted card is silent. */
export function useCardPreview(cardId: string): CardPreview {
  const { isPreviewPlaying, togglePreview, auditionEdit } = useSongPreview(`card:${cardId}`);

  const arrangeCard: ArrangePreview = (song, voicingsById, isPro) => {
    const { card } = getCardLocation(song, cardId);
    const voicingId = getCardMuteReason(card, voicingsById, isPro) ? null : card.voicingId;
    return arrangeCardAudition(song, { ...card, voicingId }, voicingsById);
  };

  return {
    isPreviewPlaying,
    togglePreview: () => togglePreview(arrangeCard),
    auditionEdit: () => auditionEdit(arrangeCard),
  };
}
