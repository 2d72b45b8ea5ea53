import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import type { Song } from '../../types/song';
import { formatChordSheet } from '../chordSheet';

function formatLines(song: Song) {
  return formatChordSheet(song, FACTORY_VOICINGS_BY_ID).trimEnd().split('\n');
}

describe('formatChordSheet', () => {
  it('writes the header, then the label, bars and lyrics of each section', () => {
    const cards = ['a-minor-close', 'g-major-close'].map((voicingId) =>
      buildCard({ voicingId, beats: 2 }),
    );
    const sections = [buildSection({ lyrics: 'La la' }), buildSection({ kind: 'Chorus', cards })];
    expect(formatLines(buildSong({ sections }))).toEqual([
      'Test song',
      '120 BPM, 4/4',
      '',
      '[A]',
      '| C / / / |',
      'La la',
      '',
      '[Chorus]',
      '| Am / G / |',
    ]);
  });

  it('names a held chord again after the bar line', () => {
    expect(formatLines(buildSongWithCards([{ beats: 6 }]))).toContain('| C / / / | C / |');
  });

  it('writes a rest as N.C.', () => {
    expect(formatLines(buildSongWithCards([{ voicingId: null }]))).toContain('| N.C. / / / |');
  });

  it('wraps after four bars', () => {
    const song = buildSongWithCards([{ beats: 10 }], { timeSigNum: 2 });
    expect(formatLines(song).slice(-2)).toEqual(['| C / | C / | C / | C / |', '| C / |']);
  });

  it('names the beat unit in x/8', () => {
    const song = buildSong({ timeSigNum: 6, timeSigDen: 8 });
    expect(formatLines(song)).toContain('120 BPM (eighth notes), 6/8');
  });

  it('keeps the lyrics of a section without cards', () => {
    expect(formatLines(buildSongWithCards([], {}, { lyrics: 'La la' }))).toContain('La la');
  });

  it('skips a section without cards or lyrics', () => {
    expect(formatLines(buildSongWithCards([]))).not.toContain('[A]');
  });
});
