import type { ProgramRequest } from './program';
import { TICKS_PER_QUARTER } from '../../music/timing';
import { listIndexes } from '../../utils/numbers';
import { JAM_BEATS_PER_BAR } from '../pads/padConfiguration';

const SECTION_ID = 'jam-clock';

/** One empty bar on a silent loop. Each beat counts as a bar line, so a new tempo applies on it. */
export function createJamClockRequest(tempo: number): ProgramRequest {
  const durationTicks = JAM_BEATS_PER_BAR * TICKS_PER_QUARTER;
  return {
    arrangement: {
      tempo,
      timeSigNum: JAM_BEATS_PER_BAR,
      timeSigDen: 4,
      instrument: 'piano',
      durationTicks,
      parts: { chords: [], bass: [], drums: [] },
      bars: listIndexes(JAM_BEATS_PER_BAR).map((beatIndex) => ({
        startTick: beatIndex * TICKS_PER_QUARTER,
        durationTicks: TICKS_PER_QUARTER,
      })),
      sections: [{ sectionId: SECTION_ID, label: '', startTick: 0, durationTicks }],
      cards: [],
    },
    loopSectionId: SECTION_ID,
    isAudible: false,
  };
}
