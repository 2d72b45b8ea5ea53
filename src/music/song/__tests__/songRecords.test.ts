import { buildSection, buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import type { Song } from '../../../types/song';
import { createSong, duplicateSong, getUniqueLabel } from '../songRecords';

const NOW = new Date('2026-05-01T12:00:00.000Z');

function listIds(song: Song) {
  return [song, ...song.sections, ...song.sections.flatMap(({ cards }) => cards)].map(
    ({ id }) => id,
  );
}

describe('createSong', () => {
  it('is 120 BPM in 4/4 with one empty section "A"', () => {
    expect(createSong('Demo', NOW)).toMatchObject({
      tempo: 120,
      timeSigNum: 4,
      timeSigDen: 4,
      sections: [{ label: 'A', cards: [] }],
    });
  });

  it('rejects a blank name', () => {
    expect(() => createSong('  ', NOW)).toThrow(RangeError);
  });
});

describe('duplicateSong', () => {
  it('shares no ID with the original', () => {
    const song = buildSong();
    expect(new Set([...listIds(song), ...listIds(duplicateSong(song, NOW))]).size).toBe(6);
  });

  it('keeps the content', () => {
    const card = { beats: 3, feelMode: 'Gate', velocity: 50 } as const;
    const song = buildSongWithCards([card], { tempo: 90 }, { lyrics: 'La la' });
    expect(duplicateSong(song, NOW)).toMatchObject({
      tempo: 90,
      sections: [{ lyrics: 'La la', cards: [card] }],
    });
  });

  it('appends " copy" within 60 code points', () => {
    const song = buildSong({ name: '🎹'.repeat(60) });
    expect(duplicateSong(song, NOW).name).toBe(`${'🎹'.repeat(55)} copy`);
  });
});

describe('getUniqueLabel', () => {
  it.each([
    ['Chorus', ['A'], 'Chorus'],
    ['Chorus', ['Chorus', 'Chorus 2'], 'Chorus 3'],
    ['Verse 1', ['Verse 1'], 'Verse 2'],
    ['x'.repeat(24), ['x'.repeat(24)], `${'x'.repeat(22)} 2`],
  ])('maps %s among %j to %s', (label, usedLabels, expectedLabel) => {
    const sections = usedLabels.map((usedLabel) => buildSection({ label: usedLabel }));
    expect(getUniqueLabel(label, sections)).toBe(expectedLabel);
  });
});
