import { getMsPerTick, getTicksPerBeat } from '../../music/timing';
import type { Arrangement, CardRange } from '../../types/arrangement';
import { findFirstIndexFrom, findIndexAtTick } from '../../utils/tickRanges';
import type { Playhead } from '../playbackState';

export function findCardAtTick({ cards }: Arrangement, songTick: number): CardRange | undefined {
  return cards[findIndexAtTick(cards, songTick)];
}

/** The first bar line at or after `songTick`. The end of the song counts as one. */
export function findBarLineFrom({ bars, durationTicks }: Arrangement, songTick: number): number {
  const barIndex = findFirstIndexFrom(bars, songTick);
  return barIndex < bars.length ? bars[barIndex].startTick : durationTicks;
}

/** Null for an arrangement without cards. */
export function getPlayhead(arrangement: Arrangement, songTick: number): Playhead | null {
  const card = findCardAtTick(arrangement, songTick);
  if (!card) return null;
  const ticksPerBeat = getTicksPerBeat(arrangement);
  const beatIndex = Math.floor((songTick - card.startTick) / ticksPerBeat);
  const beatTick = card.startTick + beatIndex * ticksPerBeat;
  const positionMs = Math.round(beatTick * getMsPerTick(arrangement));
  return { sectionId: card.sectionId, cardId: card.cardId, beatIndex, positionMs };
}

function mapNextTick(previous: Arrangement, edited: Arrangement, lastPlayedTick: number): number {
  const editedCardsById = new Map(edited.cards.map((card) => [card.cardId, card]));
  const nextTick = lastPlayedTick + 1;
  for (const card of previous.cards.slice(findIndexAtTick(previous.cards, lastPlayedTick))) {
    const editedCard = editedCardsById.get(card.cardId);
    if (!editedCard) continue;
    const playedBeatCount = Math.max(nextTick - card.startTick, 0) / getTicksPerBeat(previous);
    const playedTicks = playedBeatCount * getTicksPerBeat(edited);
    return editedCard.startTick + Math.min(playedTicks, editedCard.durationTicks);
  }
  return nextTick;
}

/**
 * The bar line of `edited` at which playback continues after `lastPlayedTick` of `previous`. It
 * follows the playing card, or the next surviving one, so that edits elsewhere cause no jump.
 */
export function findContinuationTick(
  previous: Arrangement,
  edited: Arrangement,
  lastPlayedTick: number,
): number {
  return findBarLineFrom(edited, mapNextTick(previous, edited, lastPlayedTick));
}
