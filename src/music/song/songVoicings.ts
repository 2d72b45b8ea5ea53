import { getCardVoicing } from './songQueries';
import type { ChordCard, Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';
import { mapItems, mergeChanges } from '../../utils/immutable';

/** Returns one voicing per card in playing order, skipping rests. */
export function listCardVoicings(
  cards: readonly ChordCard[],
  voicingsById: VoicingsById,
): Voicing[] {
  return cards
    .map((card) => getCardVoicing(card, voicingsById))
    .filter((voicing) => voicing !== null);
}

export function listSongVoicings(song: Song, voicingsById: VoicingsById): Voicing[] {
  return listCardVoicings(
    song.sections.flatMap(({ cards }) => cards),
    voicingsById,
  );
}

/** `voicingIds` is parallel to `listSongVoicings`. Unchanged records keep their identity. */
export function replaceSongVoicings(song: Song, voicingIds: readonly string[]): Song {
  let voicingIndex = 0;
  const replaceVoicing = (card: ChordCard): ChordCard =>
    card.voicingId === null ? card : mergeChanges(card, { voicingId: voicingIds[voicingIndex++] });
  const sections = mapItems(song.sections, (section) =>
    mergeChanges(section, { cards: mapItems(section.cards, replaceVoicing) }),
  );
  return mergeChanges(song, { sections });
}
