import { buildSongWithChords, formatVoicings } from '../../../../test/support/chordSymbols';
import { FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import { listSongVoicings, replaceSongVoicings } from '../songVoicings';
import { diffCardVoicings, revertCardVoicings } from '../voicingChanges';

const SONG = buildSongWithChords('C F G');
const CHANGES = diffCardVoicings(
  SONG,
  replaceSongVoicings(SONG, ['a-minor-close', 'd-minor-close', 'g-major-close']),
);

describe('diffCardVoicings', () => {
  it('omits unchanged cards', () => {
    expect(CHANGES.size).toBe(2);
  });
});

describe('revertCardVoicings', () => {
  it('skips a card whose voicing has changed again', () => {
    const song = replaceSongVoicings(SONG, ['a-minor-close', 'e-minor-close', 'g-major-close']);
    const voicings = listSongVoicings(revertCardVoicings(song, CHANGES), FACTORY_VOICINGS_BY_ID);
    expect(formatVoicings(voicings)).toBe('C Em G');
  });
});
