import {
  buildMidiBytes,
  buildProgression,
  buildTempoEvent,
  buildTrack,
  importSong,
} from '../../../test/support/importFiles';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import type { ImportedPreset } from '../importedFile';
import { createSongFromImport, createVoicingsFromPreset } from '../importRecords';

const NOW = new Date('2026-03-01T12:00:00.000Z');
const C_MAJOR = [60, 64, 67];
const CLUSTER = [60, 61, 62];

function createRecords(chords: number[][]) {
  const bytes = buildMidiBytes([buildTrack(buildProgression(chords, 2), [buildTempoEvent(84)])]);
  return createSongFromImport(importSong(bytes, 'groupOnsets'), FACTORY_VOICINGS_BY_ID, NOW);
}

describe('createSongFromImport', () => {
  it('puts Block cards in one section "A"', () => {
    expect(createRecords([C_MAJOR]).song).toMatchObject({
      name: 'Song',
      tempo: 84,
      sections: [{ label: 'A', cards: [{ beats: 2, feelMode: 'Strum', strumFeelId: 'block' }] }],
    });
  });

  it('reuses a library voicing with the same notes', () => {
    const { song, newVoicings } = createRecords([C_MAJOR]);
    expect(song.sections[0].cards[0].voicingId).toBe('c-major-close');
    expect(newVoicings).toEqual([]);
  });

  it('creates one custom voicing for a repeated unknown chord', () => {
    const { song, newVoicings } = createRecords([CLUSTER, CLUSTER]);
    expect(newVoicings).toMatchObject([{ notes: CLUSTER, isFactory: false }]);
    expect(song.sections[0].cards[1].voicingId).toBe(newVoicings[0].id);
  });
});

describe('createVoicingsFromPreset', () => {
  const preset: ImportedPreset = {
    kind: 'preset',
    chords: [{ name: 'C', notes: C_MAJOR }],
    adjustments: [],
  };

  it('creates a custom voicing even when the library has the same chord', () => {
    expect(createVoicingsFromPreset(preset, FACTORY_VOICINGS_BY_ID, NOW)).toMatchObject([
      { name: 'C', notes: C_MAJOR, isFactory: false },
    ]);
  });

  it('creates nothing on a second import', () => {
    const [voicing] = createVoicingsFromPreset(preset, new Map(), NOW);
    expect(createVoicingsFromPreset(preset, new Map([[voicing.id, voicing]]), NOW)).toEqual([]);
  });
});
