import { buildSongWithCards } from '../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import type { Song } from '../../types/song';
import { silenceLockedItems } from '../silenceLockedItems';

function buildProSong(drumPresetId = 'funk') {
  return buildSongWithCards(
    [{ feelMode: 'Arp', beats: 3 }, {}],
    {},
    { bassEnabled: true, drumPresetId },
  );
}

function getSectionAfterLapse(song: Song) {
  return silenceLockedItems(song, FACTORY_VOICINGS_BY_ID, false).sections[0];
}

describe('silenceLockedItems', () => {
  it('turns only the muted card into a rest of the same length', () => {
    expect(getSectionAfterLapse(buildProSong()).cards).toMatchObject([
      { voicingId: null, beats: 3 },
      { voicingId: 'c-major-close', beats: 4 },
    ]);
  });

  it('turns the bass off', () => {
    expect(getSectionAfterLapse(buildProSong()).bassEnabled).toBe(false);
  });

  it('turns a locked drum preset off', () => {
    expect(getSectionAfterLapse(buildProSong('funk')).drumPresetId).toBeNull();
  });

  it('keeps a free drum preset', () => {
    expect(getSectionAfterLapse(buildProSong('pop')).drumPresetId).toBe('pop');
  });

  it('does not mutate the song', () => {
    const song = buildProSong();
    const expectedJson = JSON.stringify(song);
    silenceLockedItems(song, FACTORY_VOICINGS_BY_ID, false);
    expect(JSON.stringify(song)).toBe(expectedJson);
  });

  it('returns the same song with Pro', () => {
    const song = buildProSong();
    expect(silenceLockedItems(song, FACTORY_VOICINGS_BY_ID, true)).toBe(song);
  });
});
