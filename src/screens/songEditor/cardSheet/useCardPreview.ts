import { useEffect, useEffectEvent } from 'react';

import { getCardMuteReason } from '../../../entitlement/locks';
import { arrangeCardAudition } from '../../../music/arrangement/previews';
import { findCardLocation } from '../../../music/song/songQueries';
import { type ArrangePreview, useSongPreview } from '../useSongPreview';

interface CardPreview {
  isPreviewPlaying: boolean;
  togglePreview: () => void;
  auditionEdit: () => void;
}

/** Also auditions the card on mount. A rest or a muted card plays nothing. */
export function useCardPreview(cardId: string): CardPreview {
  const { isPreviewPlaying, togglePreview, auditionEdit } = useSongPreview(`card:${cardId}`);

  const arrangeCard: ArrangePreview = (song, voicingsById, isPro) => {
    const card = findCardLocation(song, cardId)?.card;
    if (!card?.voicingId || getCardMuteReason(card, voicingsById, isPro)) return null;
    return arrangeCardAudition(song, card, voicingsById);
  };

  const auditionOnMount = useEffectEvent(() => auditionEdit(arrangeCard));
  useEffect(() => auditionOnMount(), []);

  return {
    isPreviewPlaying,
    togglePreview: () => togglePreview(arrangeCard),
    auditionEdit: () => auditionEdit(arrangeCard),
  };
}
