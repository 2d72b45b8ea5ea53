import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import { createCustomVoicing, findVoicingsWithNotes, resolveVoicings } from '../customVoicings';

const NOW = new Date('2027-03-01T10:00:00.000Z');
const CLUSTER_NOTES = [60, 61, 62];

describe('createCustomVoicing', () => {
  it('builds a custom record from sorted notes and a trimmed name', () => {
    expect(createCustomVoicing([72, 64, 67], ' Intro ', NOW)).toMatchObject({
      name: 'Intro',
      notes: [64, 67, 72],
      root: 0,
      quality: 'major',
      isFactory: false,
      freeTier: true,
      createdAt: '2027-03-01T10:00:00.000Z',
    });
  });

  it('uses the detected name when name is blank', () => {
    expect(createCustomVoicing([64, 67, 72], ' ', NOW).name).toBe('C/E');
  });

  it('truncates name to 40 code points', () => {
    expect(createCustomVoicing([60], '🎹'.repeat(41), NOW).name).toBe('🎹'.repeat(40));
  });

  it.each([[[]], [[60, 128]], [[60.5]], [[1, 2, 3, 4, 5, 6, 7, 8, 9]]])(
    'throws for notes %j',
    (notes) => {
      expect(() => createCustomVoicing(notes, 'Invalid', NOW)).toThrow(RangeError);
    },
  );
});

describe('findVoicingsWithNotes', () => {
  it('returns only voicings with exactly the same notes', () => {
    const voicings = findVoicingsWithNotes(FACTORY_VOICINGS, [71, 67, 64, 60]);
    expect(voicings.map(({ id }) => id)).toEqual(['c-major7-close']);
  });
});

describe('resolveVoicings', () => {
  it('reuses a voicing with the same notes', () => {
    expect(resolveVoicings([{ notes: [67, 60, 64] }], FACTORY_VOICINGS_BY_ID, NOW)).toEqual({
      voicingIds: ['c-major-close'],
      newVoicings: [],
    });
  });

  it('creates one voicing per distinct note set', () => {
    const chords = [{ notes: CLUSTER_NOTES }, { notes: [60] }, { notes: CLUSTER_NOTES }];
    const { voicingIds, newVoicings } = resolveVoicings(chords, new Map(), NOW);
    expect(newVoicings.map(({ notes }) => notes)).toEqual([CLUSTER_NOTES, [60]]);
    expect(voicingIds).toEqual([newVoicings[0].id, newVoicings[1].id, newVoicings[0].id]);
  });

  it('gives a new voicing the name of its chord', () => {
    const { newVoicings } = resolveVoicings(
      [{ notes: CLUSTER_NOTES, name: 'Cluster' }],
      new Map(),
      NOW,
    );
    expect(newVoicings[0].name).toBe('Cluster');
  });

  it('prefers a free custom triad to a Pro factory voicing with the same notes', () => {
    const customTriad = createCustomVoicing([64, 67, 72], '', NOW);
    const voicingsById = new Map([...FACTORY_VOICINGS_BY_ID, [customTriad.id, customTriad]]);
    expect(resolveVoicings([customTriad], voicingsById, NOW).voicingIds).toEqual([customTriad.id]);
  });
});
