import { getCardVoicing } from '../../music/song/songQueries';
import type { ChordCard } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';

const MAX_LISTED_CARD_COUNT = 5;

/** For example "… C · G · Rest · Am · F". Empty when there are no cards. */
export function formatLastCards(cards: readonly ChordCard[], voicingsById: VoicingsById): string {
  const names = cards
    .slice(-MAX_LISTED_CARD_COUNT)
    .map((card) => getCardVoicing(card, voicingsById)?.name ?? 'Rest')
    .join(' · ');
  return cards.length > MAX_LISTED_CARD_COUNT ? `… ${names}` : names;
}
