import { analyzeNotes, type NoteAnalysis } from './chords/analyzeNotes';
import { findVoicingsWithNotes } from './customVoicings';
import { getNotesKey } from './notes';
import { toggleNote } from './voicingEdits';
import { MAX_VOICING_NAME_LENGTH } from '../types/limits';
import type { Voicing } from '../types/voicing';
import { appendCopySuffix } from '../utils/appendSuffix';

export interface NoteChange {
  previousNotes: readonly number[];
  notes: readonly number[];
}

/** The voicing editor's state. Below, `source` is the stored voicing being edited, if any. */
export interface VoicingDraft {
  /** 0-8 notes in ascending order. */
  notes: readonly number[];
  undoStack: readonly (readonly number[])[];
  /** Null until the user types. */
  typedName: string | null;
  /** True from a refused ninth note until the next change of notes. */
  isNoteLimitExceeded: boolean;
  /** The latest change that the piano scrolls to. A key press never replaces it. */
  scrollTarget: NoteChange;
}

export function createDraft(source?: Voicing): VoicingDraft {
  const notes = source?.notes ?? [];
  return {
    notes,
    undoStack: [],
    typedName: null,
    isNoteLimitExceeded: false,
    scrollTarget: { previousNotes: [], notes },
  };
}

export function setDraftNotes(draft: VoicingDraft, notes: readonly number[]): VoicingDraft {
  return {
    ...draft,
    notes,
    undoStack: [...draft.undoStack, draft.notes],
    isNoteLimitExceeded: false,
    scrollTarget: { previousNotes: draft.notes, notes },
  };
}

export function toggleDraftNote(draft: VoicingDraft, note: number): VoicingDraft {
  const notes = toggleNote(draft.notes, note);
  if (!notes) return { ...draft, isNoteLimitExceeded: true };
  return { ...setDraftNotes(draft, notes), scrollTarget: draft.scrollTarget };
}

export function undoDraftEdit(draft: VoicingDraft): VoicingDraft {
  const notes = draft.undoStack.at(-1);
  if (!notes) return draft;
  return { ...setDraftNotes(draft, notes), undoStack: draft.undoStack.slice(0, -1) };
}

export function hasEditedNotes(draft: VoicingDraft, source?: Voicing): boolean {
  return getNotesKey(draft.notes) !== getNotesKey(source?.notes ?? []);
}

export function analyzeDraft({ notes }: VoicingDraft): NoteAnalysis | null {
  return notes.length === 0 ? null : analyzeNotes(notes);
}

/** The name follows the notes unless the user typed one, now or when `source` was saved. */
export function getDraftName(draft: VoicingDraft, source?: Voicing): string {
  if (draft.typedName !== null) return draft.typedName;
  if (source && hasUserDefinedName(source)) return source.name;
  return analyzeDraft(draft)?.name ?? '';
}

/** The name of a new voicing. It differs from the name of a custom `source`. */
export function getCopyName(draft: VoicingDraft, source?: Voicing): string {
  const name = getDraftName(draft, source).trim();
  const isNameTaken = source !== undefined && !source.isFactory && source.name === name;
  return isNameTaken ? appendCopySuffix(name, MAX_VOICING_NAME_LENGTH) : name;
}

export function isDraftUnsaved(draft: VoicingDraft, source?: Voicing): boolean {
  const isRenamed = getDraftName(draft, source).trim() !== (source?.name ?? '');
  return isRenamed || hasEditedNotes(draft, source);
}

/** Returns a voicing that already has the edited notes, preferring the newest custom one. */
export function findDuplicateVoicing(
  voicings: readonly Voicing[],
  draft: VoicingDraft,
  source?: Voicing,
): Voicing | null {
  if (!hasEditedNotes(draft, source)) return null;
  return findVoicingsWithNotes(voicings, draft.notes).at(-1) ?? null;
}

function hasUserDefinedName(voicing: Voicing): boolean {
  return !voicing.isFactory && voicing.name !== analyzeNotes(voicing.notes).name;
}
