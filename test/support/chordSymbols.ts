import { buildSongWithCards } from './songBuilders';
import { FACTORY_VOICINGS } from '../../src/seed/factoryVoicings';
import type { Song } from '../../src/types/song';
import type { Voicing } from '../../src/types/voicing';

/** Maps space-separated chord names, such as "C G Am F", to the first factory voicing of each. */
export function parseVoicings(chordNames: string): Voicing[] {
  return chordNames.split(' ').map((name) => {
    const voicing = FACTORY_VOICINGS.find((candidate) => candidate.name === name);
    if (!voicing) throw new Error(`No factory voicing is named "${name}"`);
    return voicing;
  });
}

export function formatVoicings(voicings: readonly Voicing[]): string {
  return voicings.map((voicing) => voicing.name).join(' ');
}

export function buildSongWithChords(chordNames: string): Song {
  return buildSongWithCards(parseVoicings(chordNames).map(({ id }) => ({ voicingId: id })));
}
