import { buildCard, buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID as VOICINGS } from '../../../seed/factoryVoicings';
import { arrangeSong } from '../arrangeSong';
import {
  arrangeBassPreview,
  arrangeCardAudition,
  arrangeDrumPreview,
  arrangeSequencePreview,
} from '../previews';

describe('arrangeCardAudition', () => {
  it('plays the chord notes of the card without bass or drums', () => {
    const song = buildSongWithCards(
      [{ feelMode: 'Arp' }],
      {},
      { bassEnabled: true, drumPresetId: 'pop' },
    );
    const { parts } = arrangeCardAudition(song, song.sections[0].cards[0], VOICINGS);
    expect(parts).toEqual({
      chords: arrangeSong(song, VOICINGS).parts.chords,
      bass: [],
      drums: [],
    });
  });

  it('shortens a 24-second card to the beats that fit 4 seconds', () => {
    const audition = arrangeCardAudition(
      buildSong({ tempo: 40 }),
      buildCard({ beats: 16 }),
      VOICINGS,
    );
    expect(audition.durationTicks).toBe(960);
  });
});

describe('arrangeSequencePreview', () => {
  it('stops after 16 seconds', () => {
    const sequence = Array.from({ length: 20 }, () => buildCard());
    expect(arrangeSequencePreview(buildSong(), sequence, VOICINGS).cards).toHaveLength(8);
  });
});

describe('arrangeDrumPreview', () => {
  it('plays two bars in the meter of the song', () => {
    const { drums } = arrangeDrumPreview(buildSong({ timeSigNum: 3 }), 'waltz').parts;
    const kicks = drums.filter((event) => event.note === 36);
    expect(kicks.map((event) => event.startTick)).toEqual([0, 1440]);
  });
});

describe('arrangeBassPreview', () => {
  const song = buildSong({ timeSigNum: 2 });

  it('plays two bars from the first chord of the section', () => {
    const cards = [
      buildCard({ voicingId: null }),
      buildCard({ voicingId: 'a-minor-close', beats: 8 }),
    ];
    const { bass } = arrangeBassPreview(song, 'rootFifth', cards, VOICINGS).parts;
    expect(bass.map((event) => event.note)).toEqual([45, 52, 45, 52]);
  });

  it('plays under C and F for a section without chords', () => {
    const { bass } = arrangeBassPreview(song, 'root', [], VOICINGS).parts;
    expect(bass.map((event) => event.note)).toEqual([48, 48, 41, 41]);
  });
});
