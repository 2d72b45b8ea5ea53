import { buildCard, buildSection, buildSong } from '../../../../test/support/songBuilders';
import { countChordsBefore } from '../songVoicings';

describe('countChordsBefore', () => {
  const verse = buildSection({ cards: [buildCard(), buildCard({ voicingId: null })] });
  const chorus = buildSection({ cards: [buildCard(), buildCard(), buildCard()] });
  const song = buildSong({ sections: [verse, chorus] });

  it('skips rests', () => {
    expect(countChordsBefore(song, { sectionId: verse.id, cardIndex: 2 })).toBe(1);
  });

  it('includes earlier sections', () => {
    expect(countChordsBefore(song, { sectionId: chorus.id, cardIndex: 2 })).toBe(3);
  });
});
