import { createHash } from 'node:crypto';
import { Chord, Note } from 'tonal';

import { QUALITIES, type Voicing } from '../../types/voicing';
import { listIndexes } from '../../utils/numbers';
import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../factoryVoicings';

function listViolatingIds(isValid: (voicing: Voicing) => boolean) {
  return FACTORY_VOICINGS.filter((voicing) => !isValid(voicing)).map(({ id }) => id);
}

function countDistinctKeys(getKey: (voicing: Voicing) => string) {
  return new Set(FACTORY_VOICINGS.map(getKey)).size;
}

function parseWithTonal(name: string) {
  return Chord.get(name.replaceAll('♯', '#').replaceAll('♭', 'b'));
}

function formatPitchClassSet(notes: number[]) {
  return [...new Set(notes.map((note) => note % 12))].sort().join();
}

describe('FACTORY_VOICINGS', () => {
  it('holds 538 factory records', () => {
    expect(FACTORY_VOICINGS.map(({ isFactory }) => isFactory)).toEqual(Array(538).fill(true));
  });

  it('has distinct IDs', () => {
    expect(FACTORY_VOICINGS_BY_ID.size).toBe(538);
  });

  it('keeps the notes of every ID that saved songs can refer to', () => {
    const lines = FACTORY_VOICINGS.map(({ id, notes }) => `${id}:${notes}`).sort();
    expect(createHash('sha256').update(lines.join('\n')).digest('hex')).toBe(
      'a6dda091d748514c5eeabec8c0dcb0336033ba91234868b91df7948b10b48c05',
    );
  });

  it('has no two voicings with the same notes', () => {
    expect(countDistinctKeys(({ notes }) => notes.join())).toBe(538);
  });

  it('distinguishes voicings of one name by mood and spacing', () => {
    expect(countDistinctKeys(({ name, mood, spacing }) => [name, mood, spacing].join())).toBe(538);
  });

  it('describes each voicing with one mood word and one spacing word', () => {
    const pattern = /^[A-Z][a-z]+ (close|open|wide|guitar)$/;
    expect(listViolatingIds(({ mood, spacing }) => pattern.test(`${mood} ${spacing}`))).toEqual([]);
  });

  it.each(listIndexes(12))('has all ten qualities on root %i', (root) => {
    const voicings = FACTORY_VOICINGS.filter((voicing) => voicing.root === root);
    expect(new Set(voicings.map(({ quality }) => quality))).toEqual(new Set(QUALITIES));
  });

  it('voices the open E major guitar chord on all six strings', () => {
    expect(FACTORY_VOICINGS_BY_ID.get('e-major-guitar')?.notes).toEqual([40, 47, 52, 56, 59, 64]);
  });
});

describe('factory voicing notes', () => {
  it('number at most 8', () => {
    expect(listViolatingIds(({ notes }) => notes.length <= 8)).toEqual([]);
  });

  it('ascend', () => {
    const isAscending = ({ notes }: Voicing) =>
      notes.slice(1).every((note, index) => note > notes[index]);
    expect(listViolatingIds(isAscending)).toEqual([]);
  });

  it('contain the root', () => {
    expect(listViolatingIds(({ notes, root }) => notes.some((note) => note % 12 === root))).toEqual(
      [],
    );
  });

  it('start between 40 and 64', () => {
    expect(listViolatingIds(({ notes }) => notes[0] >= 40 && notes[0] <= 64)).toEqual([]);
  });

  it('do not exceed 88', () => {
    expect(listViolatingIds(({ notes }) => Math.max(...notes) <= 88)).toEqual([]);
  });

  it('leave at least 5 semitones above a note below 48', () => {
    const hasValidLowIntervals = ({ notes }: Voicing) =>
      notes.every((note, index) => note >= 48 || notes[index + 1] - note >= 5);
    expect(listViolatingIds(hasValidLowIntervals)).toEqual([]);
  });
});

describe('factory voicing names, parsed by tonal', () => {
  it('start with the root', () => {
    const hasNamedRoot = ({ name, root }: Voicing) =>
      Note.chroma(parseWithTonal(name).tonic ?? '') === root;
    expect(listViolatingIds(hasNamedRoot)).toEqual([]);
  });

  it('spell exactly the pitch classes of the notes', () => {
    const hasNamedNotes = ({ name, notes }: Voicing) =>
      formatPitchClassSet(parseWithTonal(name).notes.map(Note.chroma)) ===
      formatPitchClassSet(notes);
    expect(listViolatingIds(hasNamedNotes)).toEqual([]);
  });

  it('have the lowest note as their bass', () => {
    const hasNamedBass = ({ name, notes }: Voicing) =>
      Note.chroma(parseWithTonal(name).notes[0]) === notes[0] % 12;
    expect(listViolatingIds(hasNamedBass)).toEqual([]);
  });

  it.each([
    ['major', ['3M', '5P']],
    ['minor', ['3m', '5P']],
    ['dominant7', ['3M', '7m']],
    ['major7', ['3M', '7M']],
    ['minor7', ['3m', '7m']],
    ['dim', ['3m', '5d']],
    ['aug', ['3M', '5A']],
  ])('of quality %s contain the intervals %j', (expectedQuality, intervals) => {
    const hasIntervals = ({ name, quality }: Voicing) =>
      quality !== expectedQuality ||
      intervals.every((interval) =>
        parseWithTonal(name.split('/')[0]).intervals.includes(interval),
      );
    expect(listViolatingIds(hasIntervals)).toEqual([]);
  });
});

describe('free factory voicings', () => {
  it('are the close major and minor triad on each root', () => {
    const freeShapes = FACTORY_VOICINGS.filter(({ freeTier }) => freeTier).map(
      ({ root, notes }) => ({
        root,
        intervals: notes.map((note) => note - notes[0]),
      }),
    );
    expect(freeShapes).toEqual(
      listIndexes(12).flatMap((root) => [
        { root, intervals: [0, 4, 7] },
        { root, intervals: [0, 3, 7] },
      ]),
    );
  });

  it('voice C major as 60, 64, 67', () => {
    expect(FACTORY_VOICINGS_BY_ID.get('c-major-close')?.notes).toEqual([60, 64, 67]);
  });
});
