import * as fc from 'fast-check';
import { parseMidi } from 'midi-file';

import {
  filterEventsByType,
  type ParsedEvent,
  parseMidiTracks,
} from '../../../../test/support/parsedMidi';
import { songArbitrary } from '../../../../test/support/songArbitrary';
import {
  buildCard,
  buildSection,
  buildSong,
  buildSongWithCards,
} from '../../../../test/support/songBuilders';
import { arrangeSong } from '../../../music/arrangement/arrangeSong';
import { FACTORY_VOICINGS_BY_ID } from '../../../seed/factoryVoicings';
import { PARTS } from '../../../types/arrangement';
import type { Song } from '../../../types/song';
import { exportSongMidi } from '../exportSongMidi';

function exportTracks(song: Song) {
  return parseMidiTracks(exportSongMidi(song, FACTORY_VOICINGS_BY_ID));
}

function exportEvents<Type extends ParsedEvent['type']>(song: Song, type: Type) {
  return filterEventsByType(exportTracks(song).flat(), type);
}

describe('exportSongMidi', () => {
  it('writes four tracks in format 1 at 480 PPQ', () => {
    const { header } = parseMidi(exportSongMidi(buildSong(), FACTORY_VOICINGS_BY_ID));
    expect(header).toEqual({ format: 1, numTracks: 4, ticksPerBeat: 480 });
  });

  it('names every track', () => {
    const trackNames = exportEvents(buildSong(), 'trackName').map((event) => event.text);
    expect(trackNames).toEqual(['Test song', 'Chords', 'Bass', 'Drums']);
  });

  it('puts tempo, meter and markers on track 0', () => {
    const eventTypes = exportTracks(buildSong())[0].map((event) => event.type);
    expect(eventTypes).toEqual(['trackName', 'setTempo', 'timeSignature', 'marker', 'endOfTrack']);
  });

  it('puts chords, bass and drums on channels 1, 2 and 10', () => {
    const song = buildSongWithCards([{}], {}, { bassEnabled: true, drumPresetId: 'pop' });
    const channels = exportTracks(song).map((track) => [
      ...new Set(filterEventsByType(track, 'noteOn').map((event) => event.channel + 1)),
    ]);
    expect(channels).toEqual([[], [1], [2], [10]]);
  });

  it('selects General MIDI programs for chords and bass', () => {
    expect(exportEvents(buildSong({ instrument: 'guitar' }), 'programChange')).toMatchObject([
      { channel: 0, programNumber: 25 },
      { channel: 1, programNumber: 33 },
    ]);
  });

  it.each([
    [4, 500_000],
    [8, 1_000_000],
  ] as const)('writes 120 BPM in x/%i as %i microseconds per quarter', (timeSigDen, expected) => {
    expect(exportEvents(buildSong({ timeSigDen }), 'setTempo')).toMatchObject([
      { microsecondsPerBeat: expected },
    ]);
  });

  it('writes a UTF-8 marker for each section that has cards', () => {
    const sections = [
      buildSection(),
      buildSection({ kind: 'B', cards: [] }),
      buildSection({ label: 'サビ 🎹' }),
    ];
    // midi-file returns one character per byte.
    const utf8Label = Buffer.from('サビ 🎹').toString('latin1');
    expect(exportEvents(buildSong({ sections }), 'marker')).toMatchObject([
      { tick: 0, text: 'A' },
      { tick: 1920, text: utf8Label },
    ]);
  });

  it('changes the meter for a short bar and restores it', () => {
    const sections = [buildSection({ cards: [buildCard({ beats: 6 })] }), buildSection()];
    expect(exportEvents(buildSong({ sections }), 'timeSignature')).toMatchObject([
      { tick: 0, numerator: 4, denominator: 4 },
      { tick: 1920, numerator: 2, denominator: 4 },
      { tick: 2880, numerator: 4, denominator: 4 },
    ]);
  });

  it.each([0, 2])('writes the meter once for %i full bars', (barCount) => {
    const song = buildSongWithCards(Array(barCount).fill({ beats: 7 }), {
      timeSigNum: 7,
      timeSigDen: 8,
    });
    expect(exportEvents(song, 'timeSignature')).toMatchObject([{ numerator: 7, denominator: 8 }]);
  });

  it('writes note-offs before note-ons on one tick', () => {
    const chordTrack = exportTracks(buildSongWithCards([{}, {}]))[1];
    const eventTypes = chordTrack.filter(({ tick }) => tick === 1920).map(({ type }) => type);
    expect(eventTypes).toEqual(['noteOff', 'noteOff', 'noteOff', 'noteOn', 'noteOn', 'noteOn']);
  });
});

describe('the export of a random song', () => {
  function assertForRandomSongs(assertExport: (tracks: ParsedEvent[][], song: Song) => void) {
    fc.assert(fc.property(songArbitrary, (song) => assertExport(exportTracks(song), song)));
  }

  /** Returns "startTick,durationTicks,note,velocity" for each note. */
  function listNoteKeys(track: ParsedEvent[]) {
    const noteOns = filterEventsByType(track, 'noteOn').sort(
      (first, second) => first.noteNumber - second.noteNumber,
    );
    const noteOffs = filterEventsByType(track, 'noteOff').sort(
      (first, second) => first.noteNumber - second.noteNumber,
    );
    return noteOns.map(({ tick, noteNumber, velocity }, index) =>
      [tick, noteOffs[index].tick - tick, noteNumber, velocity].join(),
    );
  }

  it('ends every note before the next note-on of its pitch', () => {
    assertForRandomSongs((tracks) => {
      const eventTypesByPitch = new Map<string, string>();
      for (const event of tracks.flat()) {
        if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
        const pitchKey = `${event.channel}:${event.noteNumber}`;
        eventTypesByPitch.set(pitchKey, `${eventTypesByPitch.get(pitchKey) ?? ''}${event.type} `);
      }
      for (const eventTypes of eventTypesByPitch.values()) {
        expect(eventTypes).toMatch(/^(noteOn noteOff )+$/);
      }
    });
  });

  it('holds exactly the arranged notes', () => {
    assertForRandomSongs((tracks, song) => {
      const { parts } = arrangeSong(song, FACTORY_VOICINGS_BY_ID);
      PARTS.forEach((part, partIndex) => {
        const expectedKeys = parts[part].map((event) =>
          [event.startTick, event.durationTicks, event.note, event.velocity].join(),
        );
        expect(listNoteKeys(tracks[partIndex + 1]).sort()).toEqual(expectedKeys.sort());
      });
    });
  });

  it('ends every track on the last tick', () => {
    assertForRandomSongs((tracks, song) => {
      const { durationTicks } = arrangeSong(song, FACTORY_VOICINGS_BY_ID);
      const endTicks = filterEventsByType(tracks.flat(), 'endOfTrack').map(({ tick }) => tick);
      expect(endTicks).toEqual(Array(4).fill(durationTicks));
    });
  });
});
