import { listChordVoicings } from './chords/libraryChords';
import { getNoteMovement } from './chords/noteMovement';
import { hasPitchClass, type PitchClassSet } from './chords/pitchClassSets';
import { reduceToTriads } from './chords/voicingTriads';
import { createKeyFitPredicate, detectKey, getMajorScale } from './keyDetection';
import { encodeTriad, TRIAD_COUNT } from './prediction/triads';
import { getSectionIndex } from './song/songQueries';
import { listCardVoicings, listSongVoicings } from './song/songVoicings';
import { suggestNextChords, type Triad } from './suggestions';
import type { Song } from '../types/song';
import type { Quality, Voicing, VoicingsById } from '../types/voicing';
import { findMinBy } from '../utils/findMinBy';

const SUGGESTION_COUNT = 5;
/** Suggestions are seventh chords once this share of the used chords are. */
const MIN_SEVENTH_CHORD_SHARE = 1 / 3;
const SEVENTH_QUALITIES: readonly Quality[] = ['major7', 'minor7', 'dominant7'];
const TRIAD_INTERVALS = { major: [0, 4, 7], minor: [0, 3, 7] };
const MINOR_SEVENTH_SEMITONES = 10;
const MAJOR_SEVENTH_SEMITONES = 11;

type VoicingPredicate = (voicing: Voicing) => boolean;

export interface SongPosition {
  sectionId: string;
  /** The index of the card to change, or `cards.length` to append. */
  cardIndex: number;
}

export interface SongSuggestions {
  /** The last chord before the position, in any section. */
  previousVoicing: Voicing | null;
  voicings: Voicing[];
}

interface Suggestion {
  voicing: Voicing;
  /** True when no used voicing reduces to the same triad. */
  isNew: boolean;
}

/** Returns the scale that sevenths are taken from, or null when `voicings` are mostly triads. */
function getSeventhScale(voicings: readonly Voicing[]): PitchClassSet | null {
  const seventhCount = voicings.filter(({ quality }) => SEVENTH_QUALITIES.includes(quality)).length;
  if (seventhCount < voicings.length * MIN_SEVENTH_CHORD_SHARE) return null;
  const key = detectKey(voicings);
  return key && getMajorScale(key.scaleRoot);
}

/** A major chord keeps the seventh that it already has (C7 in a blues), or else follows `scale`. */
function getSeventhNote(
  { root, quality }: Triad,
  usedVoicings: readonly Voicing[],
  scale: PitchClassSet,
): number {
  if (quality === 'minor') return root + MINOR_SEVENTH_SEMITONES;
  const usedSeventh = usedVoicings.find(
    (voicing) =>
      voicing.root === root && (voicing.quality === 'major7' || voicing.quality === 'dominant7'),
  );
  const isMajorSeventh = usedSeventh
    ? usedSeventh.quality === 'major7'
    : hasPitchClass(scale, root + MAJOR_SEVENTH_SEMITONES);
  return root + (isMajorSeventh ? MAJOR_SEVENTH_SEMITONES : MINOR_SEVENTH_SEMITONES);
}

/** Without previous voicings, returns the first candidate, which is the library's basic shape. */
function findNearestVoicing(
  candidates: readonly Voicing[],
  previousVoicings: readonly Voicing[],
): Voicing {
  if (previousVoicings.length === 0) return candidates[0];
  const previousNotes = previousVoicings[previousVoicings.length - 1].notes;
  return findMinBy(candidates, ({ notes }) => getNoteMovement(previousNotes, notes));
}

/** Returns one unlocked voicing per triad: those that fit the key first, each group by probability. */
function rankSuggestions(
  previousVoicings: readonly Voicing[],
  usedVoicings: readonly Voicing[],
  isVoicingUnlocked: VoicingPredicate,
): Suggestion[] {
  const usedTriads = new Set(reduceToTriads(usedVoicings).map(encodeTriad));
  const seventhScale = getSeventhScale(usedVoicings);
  const listCandidates = (triad: Triad): Voicing[] => {
    const triadNotes = TRIAD_INTERVALS[triad.quality].map((interval) => triad.root + interval);
    if (seventhScale !== null) {
      const seventhNotes = [...triadNotes, getSeventhNote(triad, usedVoicings, seventhScale)];
      const sevenths = listChordVoicings(triad.root, seventhNotes).filter(isVoicingUnlocked);
      if (sevenths.length > 0) return sevenths;
    }
    return listChordVoicings(triad.root, triadNotes).filter(isVoicingUnlocked);
  };

  const suggestions = suggestNextChords(reduceToTriads(previousVoicings), TRIAD_COUNT).map(
    (triad) => ({
      voicing: findNearestVoicing(listCandidates(triad), previousVoicings),
      isNew: !usedTriads.has(encodeTriad(triad)),
    }),
  );
  const fitsKey = createKeyFitPredicate(
    usedVoicings.length > 0 ? usedVoicings : [suggestions[0].voicing],
  );
  return [
    ...suggestions.filter(({ voicing }) => fitsKey(voicing)),
    ...suggestions.filter(({ voicing }) => !fitsKey(voicing)),
  ];
}

function listPreviousVoicings(
  song: Song,
  { sectionId, cardIndex }: SongPosition,
  voicingsById: VoicingsById,
): Voicing[] {
  const sectionIndex = getSectionIndex(song, sectionId);
  const previousCards = [
    ...song.sections.slice(0, sectionIndex).flatMap(({ cards }) => cards),
    ...song.sections[sectionIndex].cards.slice(0, cardIndex),
  ];
  return listCardVoicings(previousCards, voicingsById);
}

/**
 * Suggests five chords for `position`, best first, at least one of them new to the song.
 * `isVoicingUnlocked` must accept the free triads.
 */
export function suggestSongVoicings(
  song: Song,
  position: SongPosition,
  voicingsById: VoicingsById,
  isVoicingUnlocked: VoicingPredicate,
): SongSuggestions {
  const songVoicings = listSongVoicings(song, voicingsById);
  const previousVoicings = listPreviousVoicings(song, position, voicingsById);
  // The first chord of a song follows its last, as in a loop.
  const contextVoicings = previousVoicings.length > 0 ? previousVoicings : songVoicings;
  const ranking = rankSuggestions(contextVoicings, songVoicings, isVoicingUnlocked);

  const suggestions = ranking.slice(0, SUGGESTION_COUNT);
  const bestNewSuggestion = ranking.find(({ isNew }) => isNew);
  if (bestNewSuggestion && !suggestions.includes(bestNewSuggestion)) {
    suggestions[SUGGESTION_COUNT - 1] = bestNewSuggestion;
  }
  return {
    previousVoicing: previousVoicings.at(-1) ?? null,
    voicings: suggestions.map(({ voicing }) => voicing),
  };
}

/** Suggests five chords that no pad has yet, best first. `padVoicings` are in slot order. */
export function suggestPaletteVoicings(
  padVoicings: readonly Voicing[],
  isVoicingUnlocked: VoicingPredicate,
): Voicing[] {
  return rankSuggestions(padVoicings, padVoicings, isVoicingUnlocked)
    .filter(({ isNew }) => isNew)
    .slice(0, SUGGESTION_COUNT)
    .map(({ voicing }) => voicing);
}
