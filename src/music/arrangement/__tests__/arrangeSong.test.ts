import * as fc from 'fast-check';

import { songArbitrary } from '../../../../test/support/songArbitrary';
import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../test/support/songBuilders';
import { FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import { type Arrangement, PARTS, type TickRange } from '../../../types/arrangement';
import { VELOCITY_RANGE } from '../../../types/limits';
import type { Song } from '../../../types/song';
import { isIntegerInRange } from '../../../utils/numbers';
import { arrangeSong } from '../arrangeSong';

function getEndTick(range: TickRange) {
  return range.startTick + range.durationTicks;
}

function containsRange(outer: TickRange, inner: TickRange) {
  return inner.startTick >= outer.startTick && getEndTick(inner) <= getEndTick(outer);
}

function assertForRandomSongs(predicate: (arrangement: Arrangement, song: Song) => boolean) {
  fc.assert(
    fc.property(songArbitrary, (song) =>
      predicate(arrangeSong(song, FACTORY_VOICINGS_BY_ID), song),
    ),
  );
}

describe('arrangeSong', () => {
  it('starts a new bar for a section that follows a short bar', () => {
    const sections = [buildSection({ cards: [buildCard({ beats: 6 })] }), buildSection()];
    expect(arrangeSong(buildSong({ sections }), FACTORY_VOICINGS_BY_ID).bars).toEqual([
      { startTick: 0, durationTicks: 1920 },
      { startTick: 1920, durationTicks: 960 },
      { startTick: 2880, durationTicks: 1920 },
    ]);
  });

  it('skips a section without cards', () => {
    const sections = [buildSection({ cards: [] }), buildSection({ id: 'chorus', kind: 'Chorus' })];
    expect(arrangeSong(buildSong({ sections }), FACTORY_VOICINGS_BY_ID).sections).toEqual([
      { sectionId: 'chorus', label: 'Chorus', startTick: 0, durationTicks: 1920 },
    ]);
  });

  it('throws for an unknown voicingId', () => {
    const song = buildSongWithCards([{ voicingId: 'deleted' }]);
    expect(() => arrangeSong(song, FACTORY_VOICINGS_BY_ID)).toThrow('Unknown voicingId "deleted"');
  });
});

describe.each(PARTS)('the %s part of a random song', (part) => {
  it('ascends by startTick', () => {
    assertForRandomSongs(({ parts }) =>
      parts[part].slice(1).every((event, index) => event.startTick >= parts[part][index].startTick),
    );
  });

  it('has no pitch that overlaps itself', () => {
    assertForRandomSongs(({ parts }) => {
      const endTicksByNote = new Map<number, number>();
      return parts[part].every((event) => {
        const previousEndTick = endTicksByNote.get(event.note) ?? 0;
        endTicksByNote.set(event.note, getEndTick(event));
        return event.startTick >= previousEndTick;
      });
    });
  });

  it('has no note that outlasts its card', () => {
    assertForRandomSongs(({ parts, cards }) =>
      parts[part].every((event) => cards.some((card) => containsRange(card, event))),
    );
  });

  it('has integer ticks and positive durations', () => {
    assertForRandomSongs(({ parts }) =>
      parts[part].every(
        ({ startTick, durationTicks }) =>
          Number.isInteger(startTick) && Number.isInteger(durationTicks) && durationTicks > 0,
      ),
    );
  });

  it('has velocities in 1-127', () => {
    assertForRandomSongs(({ parts }) =>
      parts[part].every((event) => isIntegerInRange(event.velocity, VELOCITY_RANGE)),
    );
  });
});

describe('a random song', () => {
  it.each(['bars', 'sections', 'cards'] as const)('is covered by contiguous %s', (key) => {
    assertForRandomSongs((arrangement) => {
      const endTicks = [0, ...arrangement[key].map(getEndTick)];
      const startTicks = arrangement[key].map((range) => range.startTick);
      return [...startTicks, arrangement.durationTicks].every(
        (tick, index) => tick === endTicks[index],
      );
    });
  });

  it('has chord notes on every card except rests', () => {
    assertForRandomSongs(({ parts, cards: cardRanges }, song) =>
      song.sections
        .flatMap((section) => section.cards)
        .every((card, index) => {
          const hasNotes = parts.chords.some((event) => containsRange(cardRanges[index], event));
          return hasNotes === (card.voicingId !== null);
        }),
    );
  });
});
