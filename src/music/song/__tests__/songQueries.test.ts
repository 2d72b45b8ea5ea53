import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { hasChords } from '../songQueries';

describe('hasChords', () => {
  it('is false for a song of rests', () => {
    expect(hasChords(buildSongWithCards([{ voicingId: null }]))).toBe(false);
  });

  it('is true when one card has a voicing', () => {
    expect(hasChords(buildSongWithCards([{ voicingId: null }, {}]))).toBe(true);
  });
});
