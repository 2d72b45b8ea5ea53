import type { CardMuteReason } from '../../entitlement/locks';
import { getStrumFeel } from '../../seed/factoryPresets';
import type { ChordCard } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { formatCount } from '../../utils/text';

interface CardText {
  title: string;
  caption: string;
  accessibilityLabel: string;
}

function describeMuteReason(card: ChordCard, muteReason: CardMuteReason): string {
  const lockedItemNames: Record<CardMuteReason, string> = {
    voicing: 'Chord',
    feelMode: card.feelMode,
    strumFeel: getStrumFeel(card.strumFeelId).name,
  };
  return `${lockedItemNames[muteReason]} needs Pro`;
}

/** `voicing` is null for a rest. */
export function getCardText(
  card: ChordCard,
  voicing: Voicing | null,
  muteReason: CardMuteReason | null,
): CardText {
  const lengthText = formatCount(card.beats, 'beat');
  if (!voicing) {
    return { title: 'Rest', caption: lengthText, accessibilityLabel: `Rest, ${lengthText}` };
  }
  const title = voicing.name;
  const accessibilityLabel = `${title}, ${lengthText}, ${card.feelMode}`;
  if (muteReason === null) {
    return { title, caption: `${lengthText} · ${card.feelMode}`, accessibilityLabel };
  }
  const caption = describeMuteReason(card, muteReason);
  return { title, caption, accessibilityLabel: `${accessibilityLabel}, muted: ${caption}` };
}
