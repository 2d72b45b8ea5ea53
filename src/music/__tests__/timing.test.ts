import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import {
  countMissingBeats,
  getMsPerTick,
  getQuarterNoteTempo,
  getSongDurationMs,
  getTicksPerBar,
} from '../timing';

describe('timing', () => {
  it('counts eighth notes in a 7/8 bar', () => {
    expect(getTicksPerBar({ timeSigNum: 7, timeSigDen: 8 })).toBe(1680);
  });

  it('makes an eighth note last 60000 / tempo ms in x/8', () => {
    expect(getMsPerTick({ tempo: 125, timeSigDen: 8 }) * 240).toBe(480);
  });

  it('halves the tempo that a host displays in x/8', () => {
    expect(getQuarterNoteTempo({ tempo: 135, timeSigDen: 8 })).toBe(67.5);
  });

  it('sums the duration of every section', () => {
    expect(getSongDurationMs(buildSong({ sections: [buildSection(), buildSection()] }))).toBe(4000);
  });

  it.each([
    [5, 3],
    [8, 0],
  ])('finds that %i beats of 4/4 lack %i', (beats, expectedBeats) => {
    const section = buildSection({ cards: [buildCard({ beats })] });
    expect(countMissingBeats(section, { timeSigNum: 4, timeSigDen: 4 })).toBe(expectedBeats);
  });
});
