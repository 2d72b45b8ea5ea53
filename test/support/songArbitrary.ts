import * as fc from 'fast-check';

import { buildCard, buildSection, buildSong } from './songBuilders';
import { DRUM_PRESETS, STRUM_FEELS } from '../../src/seed/factoryPresets';
import { FACTORY_VOICINGS } from '../../src/seed/factoryVoicings';
import {
  CARD_BEATS_RANGE,
  TEMPO_RANGE,
  TIME_SIG_NUM_RANGE,
  VELOCITY_RANGE,
} from '../../src/types/limits';
import { BASS_PATTERNS, FEEL_MODES, INSTRUMENTS, SECTION_KINDS } from '../../src/types/song';

function createIdArbitrary(records: readonly { id: string }[]): fc.Arbitrary<string> {
  return fc.constantFrom(...records.map((record) => record.id));
}

const cardArbitrary = fc
  .record({
    voicingId: fc.option(createIdArbitrary(FACTORY_VOICINGS)),
    beats: fc.integer(CARD_BEATS_RANGE),
    feelMode: fc.constantFrom(...FEEL_MODES),
    strumFeelId: createIdArbitrary(STRUM_FEELS),
    velocity: fc.integer(VELOCITY_RANGE),
  })
  .map(buildCard);

const sectionArbitrary = fc
  .record({
    kind: fc.constantFrom(...SECTION_KINDS),
    drumPresetId: fc.option(createIdArbitrary(DRUM_PRESETS)),
    bassEnabled: fc.boolean(),
    bassPattern: fc.constantFrom(...BASS_PATTERNS),
    cards: fc.array(cardArbitrary, { maxLength: 6 }),
  })
  .map(buildSection);

/** Songs of factory voicings in every meter, with rests, short bars and empty sections. */
export const songArbitrary = fc
  .record({
    tempo: fc.integer(TEMPO_RANGE),
    timeSigNum: fc.integer(TIME_SIG_NUM_RANGE),
    timeSigDen: fc.constantFrom(4, 8),
    instrument: fc.constantFrom(...INSTRUMENTS),
    sections: fc.array(sectionArbitrary, { minLength: 1, maxLength: 4 }),
  })
  .map(buildSong);
