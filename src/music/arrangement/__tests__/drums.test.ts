import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { arrangeSong } from '../arrangeSong';

const KICK = 36;
const SNARE = 38;
const HAT = 42;

/** Arranges the rock preset (kick on steps 0, 8 and 10) under one rest. */
function arrangeVoice(note: number, beats: number, timeSigNum: number) {
  const song = buildSongWithCards(
    [{ voicingId: null, beats }],
    { timeSigNum },
    { drumPresetId: 'rock' },
  );
  return arrangeSong(song, new Map()).parts.drums.filter((event) => event.note === note);
}

function getSteps(events: { startTick: number }[]) {
  return events.map((event) => event.startTick / 120);
}

describe('drums', () => {
  it('plays during a rest', () => {
    expect(getSteps(arrangeVoice(SNARE, 4, 4))).toEqual([4, 12]);
  });

  it('restarts the pattern on each 3/4 bar', () => {
    expect(getSteps(arrangeVoice(KICK, 6, 3))).toEqual([0, 8, 10, 12, 20, 22]);
  });

  it('wraps the pattern in a 5/4 bar', () => {
    expect(getSteps(arrangeVoice(KICK, 5, 5))).toEqual([0, 8, 10, 16]);
  });

  it('cuts the pattern in a short last bar', () => {
    expect(getSteps(arrangeVoice(KICK, 6, 4))).toEqual([0, 8, 10, 16]);
  });

  it('accents on-beat steps', () => {
    const [onBeatHit, offBeatHit] = arrangeVoice(HAT, 1, 4);
    expect(onBeatHit.velocity).toBeGreaterThan(offBeatHit.velocity);
  });
});
