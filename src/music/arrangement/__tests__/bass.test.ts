import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import type { ChordCard, Song } from '../../../types/song';
import { arrangeSong } from '../arrangeSong';

function arrangeCards(cards: Partial<ChordCard>[], songOverrides: Partial<Song> = {}) {
  const song = buildSongWithCards(cards, songOverrides, { bassEnabled: true });
  return arrangeSong(song, FACTORY_VOICINGS_BY_ID).parts.bass;
}

describe('bass rhythm', () => {
  it('hits each quarter note in x/4', () => {
    expect(arrangeCards([{}]).map((event) => event.startTick)).toEqual([0, 480, 960, 1440]);
  });

  it.each([
    [2, [0]],
    [3, [0]],
    [4, [0, 2]],
    [5, [0, 3]],
    [6, [0, 3]],
    [7, [0, 2, 4]],
  ])('hits each beat group in %i/8', (timeSigNum, expectedBeats) => {
    const events = arrangeCards([{ beats: timeSigNum }], { timeSigNum, timeSigDen: 8 });
    expect(events.map((event) => event.startTick / 240)).toEqual(expectedBeats);
  });

  it('adds a hit for a card that starts inside a beat group', () => {
    const events = arrangeCards([{ beats: 2 }, { beats: 4 }], { timeSigNum: 6, timeSigDen: 8 });
    expect(events.map((event) => event.startTick / 240)).toEqual([0, 2, 3]);
  });

  it.each([
    [40, 2],
    [120, 5],
    [175, 7],
    [240, 10],
  ])('rounds the 5 ms gap at %i BPM up to %i ticks', (tempo, gapTicks) => {
    expect(arrangeCards([{}], { tempo })[0].durationTicks).toBe(480 - gapTicks);
  });

  it('is silent during a rest', () => {
    expect(arrangeCards([{ voicingId: null }])).toEqual([]);
  });

  it('is silent in a section with bass off', () => {
    expect(arrangeSong(buildSong(), FACTORY_VOICINGS_BY_ID).parts.bass).toEqual([]);
  });
});

describe('bass velocity', () => {
  it('starts on the card velocity and moves by at most 10 per hit', () => {
    const events = arrangeCards([{ velocity: 60, beats: 1 }, { velocity: 85 }]);
    expect(events.map((event) => event.velocity)).toEqual([60, 70, 80, 85, 85]);
  });

  it('carries smoothing across sections', () => {
    const sections = [120, 40].map((velocity) =>
      buildSection({ bassEnabled: true, cards: [buildCard({ velocity, beats: 2 })] }),
    );
    const { bass } = arrangeSong(buildSong({ sections }), FACTORY_VOICINGS_BY_ID).parts;
    expect(bass.map((event) => event.velocity)).toEqual([120, 120, 110, 100]);
  });
});
