import {
  buildChord,
  buildMelody,
  buildMidiBytes,
  buildProgression,
  buildTrack,
  importSong,
} from '../../../../../test/support/importFiles';
import { PITCH_CLASSES } from '../../../../music/notes';
import { FACTORY_VOICINGS } from '../../../../seed/factoryVoicings';
import type { ImportedCard } from '../../../importedFile';
import type { MidiTrack } from '../../../midi/midiFile';

const C_MAJOR = [48, 60, 64, 67];
const G_MAJOR = [43, 59, 62, 67];
const A_MINOR = [45, 60, 64, 69];
const F_MAJOR = [41, 60, 65, 69];
const POP_PROGRESSION = [C_MAJOR, G_MAJOR, A_MINOR, F_MAJOR];
/** Dm7, G7, Cmaj7, Bdim, C, Am. */
const EVERY_CHORD_TYPE = [
  [50, 60, 65, 69],
  [43, 59, 62, 65],
  [48, 59, 64, 67],
  [47, 62, 65],
  C_MAJOR,
  A_MINOR,
];

function detectCards(...tracks: MidiTrack[]): ImportedCard[] {
  return importSong(buildMidiBytes(tracks), 'detectChords').cards;
}

/** Formats each card as "<name>:<beats>". */
function detectChart(...tracks: MidiTrack[]): string {
  return detectCards(...tracks)
    .map(({ name, beats }) => `${name}:${beats}`)
    .join(' ');
}

describe('detectChords', () => {
  it('follows a take whose beats shift halfway through', () => {
    const chords = [...POP_PROGRESSION, ...POP_PROGRESSION];
    const notes = [...buildProgression(chords, 4, 0.25), ...buildProgression(chords, 4, 32.625)];
    expect(detectCards(buildTrack(notes)).at(-1)?.sourceTick).toBe(60.625 * 480);
  });

  it('ignores a keyswitch below the piano range', () => {
    const keyswitch = buildTrack(buildChord([9], 0, 4));
    expect(detectChart(buildTrack(buildChord(C_MAJOR, 0, 4)), keyswitch)).toBe('C:4');
  });

  it('ignores a taiko drum outside channel 10', () => {
    const taiko = buildTrack(buildChord([33], 0, 4, { channel: 2 }), [
      { type: 'programChange', tick: 0, channel: 2, program: 116 },
    ]);
    expect(detectChart(buildTrack(buildChord(C_MAJOR, 0, 4)), taiko)).toBe('C:4');
  });

  it('uses notes below the piano range when the file has no others', () => {
    expect(detectChart(buildTrack(buildChord([12, 16, 19], 0, 4)))).toBe('C:4');
  });

  it('finds the chords of an arpeggio', () => {
    const notes = POP_PROGRESSION.flatMap((chord) => [...chord, ...chord]);
    expect(detectChart(buildTrack(buildMelody(notes, 0.5)))).toBe('C:4 G:4 Am:4 F:4');
  });

  it('merges a repeated chord', () => {
    const notes = buildProgression([C_MAJOR, C_MAJOR, C_MAJOR, G_MAJOR], 2);
    expect(detectChart(buildTrack(notes))).toBe('C:6 G:2');
  });

  it('combines four single-line tracks into a chord on every beat', () => {
    const tracks = [0, 1, 2, 3].map((voiceIndex) => {
      const voiceNotes = POP_PROGRESSION.map((chord) => chord[voiceIndex]);
      return buildTrack(buildMelody(voiceNotes, 1));
    });
    expect(detectChart(...tracks)).toBe('C:1 G:1 Am:1 F:1');
  });

  it('does not take a seventh from the melody', () => {
    const chords = buildTrack(buildProgression([C_MAJOR, G_MAJOR], 4));
    expect(detectChart(chords, buildTrack(buildMelody([71, 77], 4)))).toBe('C:4 G:4');
  });

  it('finds sevenths and diminished triads', () => {
    const track = buildTrack(buildProgression(EVERY_CHORD_TYPE, 4));
    expect(detectChart(track)).toBe('Dm7:4 G7:4 Cmaj7:4 Bdim:4 C:4 Am:4');
  });

  it('tells two chords with the same pitch classes apart by their bass', () => {
    const upperNotes = [60, 64, 67, 69];
    const notes = buildProgression(
      [
        [48, ...upperNotes],
        [45, ...upperNotes],
      ],
      4,
    );
    expect(detectChart(buildTrack(notes))).toBe('C:4 Am7:4');
  });

  it('takes the third of a power chord from the key', () => {
    const notes = buildProgression([C_MAJOR, [45, 52], [41, 48]], 4);
    expect(detectChart(buildTrack(notes))).toBe('C:4 Am:4 F:4');
  });

  it.each([
    [false, 'C:2'],
    [true, 'Am7:2'],
  ])('holds a short bass note when the pedal state isDown is %s: %s', (isDown, expectedChart) => {
    const notes = [...buildChord([45], 0, 0.25), ...buildChord([60, 64, 67], 0, 2)];
    const track = buildTrack(notes, [{ type: 'sustainPedal', tick: 10, channel: 1, isDown }]);
    expect(detectChart(track)).toBe(expectedChart);
  });

  it('holds a chord through a silence', () => {
    const notes = [...buildChord(C_MAJOR, 0, 2), ...buildChord(G_MAJOR, 7, 2)];
    expect(detectChart(buildTrack(notes))).toBe('C:7 G:2');
  });

  it('aligns the beats to a take that is off the grid', () => {
    const cards = detectCards(buildTrack(buildProgression(POP_PROGRESSION, 4, 0.375)));
    expect(cards.map((card) => card.sourceTick)).toEqual([180, 2100, 4020, 5940]);
  });

  it('fills the bar of a pickup, so that later chords start on bar lines', () => {
    const notes = [...buildChord(G_MAJOR, 3, 1), ...buildProgression([C_MAJOR, F_MAJOR], 4, 4)];
    expect(detectChart(buildTrack(notes))).toBe('G:4 C:4 F:4');
  });

  it('fills the bar of a pickup on tick 0 of a full song', () => {
    const chords = Array(4).fill(POP_PROGRESSION).flat();
    const notes = [...buildChord(G_MAJOR, 0, 1), ...buildProgression(chords, 4, 1)];
    expect(detectChart(buildTrack(notes))).toMatch(/^G:4 C:4 G:4/);
  });

  it('gives each card the mean velocity of its notes', () => {
    const notes = [
      ...buildChord(C_MAJOR, 0, 4, { velocity: 50 }),
      ...buildChord(G_MAJOR, 4, 4, { velocity: 110 }),
    ];
    expect(detectCards(buildTrack(notes)).map((card) => card.velocity)).toEqual([50, 110]);
  });

  it.each(PITCH_CLASSES)('uses library voicings when transposed by %i semitones', (semitones) => {
    const chords = EVERY_CHORD_TYPE.map((notes) => notes.map((note) => note + semitones));
    const libraryNotes = FACTORY_VOICINGS.map((voicing) => voicing.notes.join());
    const cards = detectCards(buildTrack(buildProgression(chords, 4)));
    expect(cards.filter((card) => libraryNotes.includes(card.notes.join()))).toHaveLength(6);
  });
});
