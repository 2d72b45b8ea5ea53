import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import type { ChordCard, Song } from '../../../types/song';
import { arrangeSong } from '../arrangeSong';

/** One tick lasts 1 ms at this tempo in x/4. */
const MILLISECOND_TICK_TEMPO = 125;

function arrangeCards(cards: Partial<ChordCard>[], song: Partial<Song> = {}) {
  return arrangeSong(buildSongWithCards(cards, song), FACTORY_VOICINGS_BY_ID).parts.chords;
}

function arrangeMiddleC(cards: Partial<ChordCard>[], song: Partial<Song> = {}) {
  return arrangeCards(cards, song).filter((event) => event.note === 60);
}

describe('Strum', () => {
  it('holds one block chord for the whole card', () => {
    expect(arrangeCards([{ velocity: 77 }])).toEqual(
      [60, 64, 67].map((note) => ({ note, velocity: 77, startTick: 0, durationTicks: 1920 })),
    );
  });

  it('starts each note at the offset of its strum feel', () => {
    const events = arrangeCards([{ strumFeelId: 'up' }], { tempo: MILLISECOND_TICK_TEMPO });
    expect(events.map((event) => event.startTick)).toEqual([0, 18, 36]);
  });

  it('clamps offsets to a quarter of the card', () => {
    const events = arrangeCards([{ strumFeelId: 'harp', beats: 1 }], { tempo: 240 });
    expect(events.map((event) => event.startTick)).toEqual([0, 120, 120]);
  });

  it('flips an alternating strum on each of its cards, also across a rest', () => {
    const card = { strumFeelId: 'alternate' };
    const events = arrangeCards([card, { ...card, voicingId: null }, card, card]);
    expect(events.map((event) => event.note)).toEqual([60, 64, 67, 67, 64, 60, 60, 64, 67]);
  });

  it.each(['Comping', 'Arp', 'Gate'] as const)('has no effect on %s', (feelMode) => {
    expect(arrangeCards([{ feelMode, strumFeelId: 'slow-down' }])).toEqual(
      arrangeCards([{ feelMode, strumFeelId: 'block' }]),
    );
  });
});

describe('Arp', () => {
  it('plays 16 sixteenth notes over four beats', () => {
    expect(arrangeCards([{ feelMode: 'Arp' }]).map((event) => event.startTick)).toEqual(
      Array.from({ length: 16 }, (_, index) => index * 120),
    );
  });

  it('loops upward and restarts on each card', () => {
    const card = { feelMode: 'Arp', beats: 1 } as const;
    const notes = arrangeCards([card, card]).map((event) => event.note);
    expect(notes).toEqual([60, 64, 67, 60, 60, 64, 67, 60]);
  });

  it('plays two notes per beat in x/8', () => {
    expect(arrangeCards([{ feelMode: 'Arp', beats: 3 }], { timeSigDen: 8 })).toHaveLength(6);
  });
});

describe('Gate', () => {
  it('retriggers the chord on every eighth note', () => {
    const events = arrangeCards([{ feelMode: 'Gate', beats: 1 }]);
    expect(events.map((event) => event.startTick)).toEqual([0, 0, 0, 240, 240, 240]);
  });

  it('holds each note for 70% of an eighth note', () => {
    const events = arrangeMiddleC([{ feelMode: 'Gate', beats: 1 }]);
    expect(events.map((event) => event.durationTicks)).toEqual([168, 168]);
  });
});

describe('Comping', () => {
  const barEvents = arrangeMiddleC([{ feelMode: 'Comping', velocity: 100 }]);

  it('hits halfway through beats 1, 2 and 4 of a 4/4 bar', () => {
    expect(barEvents.map((event) => event.startTick)).toEqual([240, 720, 1680]);
  });

  it('varies the lengths', () => {
    expect(barEvents.map((event) => event.durationTicks)).toEqual([192, 600, 120]);
  });

  it('varies the accents up to the card velocity', () => {
    expect(barEvents.map((event) => event.velocity)).toEqual([90, 100, 75]);
  });

  it('plays a one-beat card on the beat that the pattern skips', () => {
    const events = arrangeMiddleC([
      { voicingId: null, beats: 2 },
      { feelMode: 'Comping', beats: 1 },
    ]);
    expect(events.map((event) => event.startTick)).toEqual([1200]);
  });
});
