import { buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import type { Meter, Song } from '../../../types/song';
import {
  canRefitSongToMeter,
  refitSongToMeter,
  renameSong,
  setSongInstrument,
  setSongMeter,
  setSongTempo,
} from '../songEdits';
import { SongLimitError } from '../songLimits';

const THREE_FOUR: Meter = { timeSigNum: 3, timeSigDen: 4 };
const SEVEN_EIGHT: Meter = { timeSigNum: 7, timeSigDen: 8 };

function listBeats(song: Song) {
  return song.sections[0].cards.map((card) => card.beats);
}

describe('song fields', () => {
  const song = buildSong();

  it('trims the name', () => {
    expect(renameSong(song, ' Night drive ').name).toBe('Night drive');
  });

  it.each(['', 'x'.repeat(61)])('rejects the name "%s"', (name) => {
    expect(() => renameSong(song, name)).toThrow(RangeError);
  });

  it.each([40, 240])('accepts tempo %d', (tempo) => {
    expect(setSongTempo(song, tempo).tempo).toBe(tempo);
  });

  it.each([39, 241, 90.5, NaN])('rejects tempo %d', (tempo) => {
    expect(() => setSongTempo(song, tempo)).toThrow(RangeError);
  });

  it('sets the instrument', () => {
    expect(setSongInstrument(song, 'guitar').instrument).toBe('guitar');
  });

  it('sets the meter without changing the cards', () => {
    expect(setSongMeter(song, SEVEN_EIGHT)).toEqual({ ...song, ...SEVEN_EIGHT });
  });

  it.each([1, 8])('rejects timeSigNum %d', (timeSigNum) => {
    expect(() => setSongMeter(song, { timeSigNum, timeSigDen: 4 })).toThrow(RangeError);
  });

  it.each([
    ['renameSong', () => renameSong(song, `${song.name} `)],
    ['setSongTempo', () => setSongTempo(song, 120)],
    ['setSongInstrument', () => setSongInstrument(song, 'piano')],
    ['refitSongToMeter', () => refitSongToMeter(song, { timeSigNum: 4, timeSigDen: 4 })],
  ])('%s returns the same song for a no-op', (_name, applyEdit) => {
    expect(applyEdit()).toBe(song);
  });
});

describe('refitSongToMeter', () => {
  it('resizes only the cards that last whole bars', () => {
    const song = buildSongWithCards([{ beats: 4 }, { beats: 8 }, { beats: 2 }]);
    expect(listBeats(refitSongToMeter(song, THREE_FOUR))).toEqual([3, 6, 2]);
  });

  it('splits a card that would exceed 16 beats on a bar line', () => {
    const song = buildSongWithCards([{ beats: 12 }]);
    expect(listBeats(refitSongToMeter(song, SEVEN_EIGHT))).toEqual([14, 7]);
  });

  it('throws when splitting exceeds the card limit', () => {
    const song = buildSongWithCards(Array(1001).fill({ beats: 16 }));
    expect(() => refitSongToMeter(song, SEVEN_EIGHT)).toThrow(SongLimitError);
  });
});

describe('canRefitSongToMeter', () => {
  it('is true with a whole-bar card', () => {
    expect(canRefitSongToMeter(buildSong(), THREE_FOUR)).toBe(true);
  });

  it('is false without a whole-bar card', () => {
    expect(canRefitSongToMeter(buildSongWithCards([{ beats: 2 }]), THREE_FOUR)).toBe(false);
  });

  it('is false when only the denominator changes', () => {
    expect(canRefitSongToMeter(buildSong(), { timeSigNum: 4, timeSigDen: 8 })).toBe(false);
  });
});
