import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import { createCustomVoicing } from '../customVoicings';
import {
  analyzeDraft,
  createDraft,
  findDuplicateVoicing,
  getCopyName,
  getDraftName,
  isDraftUnsaved,
  setDraftNotes,
  toggleDraftNote,
  undoDraftEdit,
} from '../voicingDraft';

const C_MAJOR = [60, 64, 67];
const C_MINOR = [60, 63, 67];
const EIGHT_NOTES = [48, 52, 55, 60, 64, 67, 72, 76];
const [FACTORY_C_MAJOR] = FACTORY_VOICINGS;

function buildCustomVoicing(name, notes = C_MAJOR) {
  return createCustomVoicing(notes, name, new Date(0));
}

function buildDraft(notes, source?) {
  return setDraftNotes(createDraft(source), notes);
}

describe('toggleDraftNote', () => {
  it('inserts a note in ascending order', () => {
    expect(toggleDraftNote(buildDraft([60, 67]), 64).notes).toEqual(C_MAJOR);
  });

  it('refuses a ninth note without adding an undo step', () => {
    const draft = buildDraft(EIGHT_NOTES);

    expect(toggleDraftNote(draft, 79)).toEqual({ ...draft, isNoteLimitExceeded: true });
  });

  it('clears isNoteLimitExceeded when a note is removed', () => {
    const refusedDraft = toggleDraftNote(buildDraft(EIGHT_NOTES), 79);

    expect(toggleDraftNote(refusedDraft, 48).isNoteLimitExceeded).toBe(false);
  });

  it('keeps the scroll target', () => {
    const draft = buildDraft(C_MAJOR);

    expect(toggleDraftNote(draft, 96).scrollTarget).toBe(draft.scrollTarget);
  });
});

describe('undoDraftEdit', () => {
  it('reverts edits from the latest to the earliest', () => {
    const draft = toggleDraftNote(buildDraft(C_MINOR, FACTORY_C_MAJOR), 70);

    expect(undoDraftEdit(draft).notes).toEqual(C_MINOR);
    expect(undoDraftEdit(undoDraftEdit(draft)).notes).toEqual(C_MAJOR);
  });

  it('returns an unedited draft unchanged', () => {
    const draft = createDraft(FACTORY_C_MAJOR);

    expect(undoDraftEdit(draft)).toBe(draft);
  });

  it('keeps the typed name', () => {
    expect(undoDraftEdit({ ...buildDraft(C_MAJOR), typedName: 'Dawn' }).typedName).toBe('Dawn');
  });
});

describe('analyzeDraft', () => {
  it('returns null without notes', () => {
    expect(analyzeDraft(createDraft())).toBeNull();
  });
});

describe('getDraftName', () => {
  it.each([
    ['no source', undefined, 'Cm'],
    ['a factory source', FACTORY_C_MAJOR, 'Cm'],
    ['a custom source with the detected name', buildCustomVoicing('C'), 'Cm'],
    ['a custom source with a typed name', buildCustomVoicing('Dawn'), 'Dawn'],
  ])('names C, E♭, G for %s', (_, source, expectedName) => {
    expect(getDraftName(buildDraft(C_MINOR, source), source)).toBe(expectedName);
  });

  it('keeps a cleared name empty', () => {
    expect(getDraftName({ ...buildDraft(C_MAJOR), typedName: '' })).toBe('');
  });
});

describe('getCopyName', () => {
  it('keeps the name of a factory source', () => {
    expect(getCopyName(createDraft(FACTORY_C_MAJOR), FACTORY_C_MAJOR)).toBe('C');
  });

  it('appends " copy" to the name of a custom source within 40 characters', () => {
    const source = buildCustomVoicing('x'.repeat(40));

    expect(getCopyName(createDraft(source), source)).toBe(`${'x'.repeat(35)} copy`);
  });

  it('keeps a name that differs from the source', () => {
    const source = buildCustomVoicing('Dawn');

    expect(getCopyName({ ...createDraft(source), typedName: 'Dusk' }, source)).toBe('Dusk');
  });
});

describe('isDraftUnsaved', () => {
  it('is false for an empty draft', () => {
    expect(isDraftUnsaved(createDraft())).toBe(false);
  });

  it('is false for every unedited factory voicing', () => {
    const isUnsaved = (voicing) => isDraftUnsaved(createDraft(voicing), voicing);

    expect(FACTORY_VOICINGS.filter(isUnsaved)).toEqual([]);
  });

  it('is true after an octave shift, which keeps the name', () => {
    expect(isDraftUnsaved(buildDraft([72, 76, 79], FACTORY_C_MAJOR), FACTORY_C_MAJOR)).toBe(true);
  });

  it('is true when only the name changed', () => {
    const draft = { ...createDraft(FACTORY_C_MAJOR), typedName: 'Dawn' };

    expect(isDraftUnsaved(draft, FACTORY_C_MAJOR)).toBe(true);
  });

  it('is false when edits lead back to the stored notes', () => {
    const draft = setDraftNotes(buildDraft(C_MINOR, FACTORY_C_MAJOR), C_MAJOR);

    expect(isDraftUnsaved(draft, FACTORY_C_MAJOR)).toBe(false);
  });
});

describe('findDuplicateVoicing', () => {
  it('prefers a custom voicing to a factory one', () => {
    const customVoicing = buildCustomVoicing('Dawn');
    const voicings = [...FACTORY_VOICINGS, customVoicing];

    expect(findDuplicateVoicing(voicings, buildDraft(C_MAJOR))).toBe(customVoicing);
  });

  it('ignores the same chord in another octave', () => {
    expect(findDuplicateVoicing(FACTORY_VOICINGS, buildDraft([84, 88, 91]))).toBeNull();
  });

  it('ignores the unedited source', () => {
    const draft = createDraft(FACTORY_C_MAJOR);

    expect(findDuplicateVoicing(FACTORY_VOICINGS, draft, FACTORY_C_MAJOR)).toBeNull();
  });
});
