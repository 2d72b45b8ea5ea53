import { listChordVoicings } from './chords/libraryChords';
import { getNoteMovement } from './chords/noteMovement';
import { hasPitchClass, type PitchClassSet } from './chords/pitchClassSets';
import { reduceToTriads } from './chords/voicingTriads';
import { createKeyFitPredicate, getMajorScale } from './keyDetection';
import { getPitchClass } from './notes';
import { decodeTriad, encodeTriad, TRIAD_COUNT, TRIAD_INDEXES } from './prediction/triads';
import { createHarmony, type Harmony } from './song/songHarmony';
import { suggestNextChords, type Triad } from './suggestions';
import type { Quality, Voicing } from '../types/voicing';
import { findMinBy } from '../utils/findMinBy';

const SUGGESTION_COUNT = 5;
const MIN_FREQUENT_RATIO = 1 / 3;
const SEVENTH_QUALITIES: readonly Quality[] = ['major7', 'minor7', 'dominant7'];
const TRIAD_INTERVALS = { major: [0, 4, 7], minor: [0, 3, 7] };
const MINOR_SEVENTH_SEMITONES = 10;
const MAJOR_SEVENTH_SEMITONES = 11;

type VoicingPredicate = (voicing: Voicing) => boolean;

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

function isSeventhChord({ quality }: Voicing): boolean {
  return SEVENTH_QUALITIES.includes(quality);
}

function isInversion({ root, notes }: Voicing): boolean {
  return getPitchClass(notes[0]) !== root;
}

function isFrequent(voicings: readonly Voicing[], predicate: VoicingPredicate): boolean {
  const matchCount = voicings.filter(predicate).length;
  return matchCount > 0 && matchCount >= voicings.length * MIN_FREQUENT_RATIO;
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

/** Candidates are sevenths, and include inversions, only where `harmony` often has those. */
function createCandidateLister(
  { voicings, key }: Harmony,
  isVoicingUnlocked: VoicingPredicate,
): (triad: Triad) => Voicing[] {
  const usesSevenths = isFrequent(voicings, isSeventhChord);
  const usesInversions = isFrequent(voicings, isInversion);
  const distinctVoicings = Array.from(new Set(voicings));
  const isCandidate: VoicingPredicate = (voicing) =>
    isVoicingUnlocked(voicing) && (usesInversions || !isInversion(voicing));

  return (triad) => {
    const triadNotes = TRIAD_INTERVALS[triad.quality].map((interval) => triad.root + interval);
    if (key && usesSevenths) {
      const seventhNote = getSeventhNote(triad, distinctVoicings, getMajorScale(key.scaleRoot));
      const seventhNotes = [...triadNotes, seventhNote];
      const sevenths = listChordVoicings(triad.root, seventhNotes).filter(isCandidate);
      if (sevenths.length > 0) return sevenths;
    }
    return listChordVoicings(triad.root, triadNotes).filter(isCandidate);
  };
}

/** Without `previousVoicing`, returns the first candidate, which is the library's basic shape. */
function findNearestVoicing(
  candidates: readonly Voicing[],
  previousVoicing: Voicing | undefined,
): Voicing {
  if (!previousVoicing) return candidates[0];
  return findMinBy(candidates, ({ notes }) => getNoteMovement(previousVoicing.notes, notes));
}

/** Returns one unlocked voicing per triad: those that fit the key first, each group in input order. */
function createSuggestions(
  rankedTriads: readonly Triad[],
  previousVoicing: Voicing | undefined,
  harmony: Harmony,
  isVoicingUnlocked: VoicingPredicate,
): Suggestion[] {
  const distinctVoicings = Array.from(new Set(harmony.voicings));
  const usedTriads = new Set(reduceToTriads(distinctVoicings).map(encodeTriad));
  const listCandidates = createCandidateLister(harmony, isVoicingUnlocked);
  const suggestions = rankedTriads.map((triad) => ({
    voicing: findNearestVoicing(listCandidates(triad), previousVoicing),
    isNew: !usedTriads.has(encodeTriad(triad)),
  }));
  const fitsKey = harmony.key
    ? createKeyFitPredicate(distinctVoicings, harmony.key)
    : createKeyFitPredicate([suggestions[0].voicing]);
  return [
    ...suggestions.filter(({ voicing }) => fitsKey(voicing)),
    ...suggestions.filter(({ voicing }) => !fitsKey(voicing)),
  ];
}

/**
 * Suggests five chords to follow the first `previousChordCount` of a song's `harmony`, best first,
 * at least one of them new to the song. `isVoicingUnlocked` must accept the free triads.
 */
export function suggestSongVoicings(
  harmony: Harmony,
  previousChordCount: number,
  isVoicingUnlocked: VoicingPredicate,
): SongSuggestions {
  const previousVoicings = harmony.voicings.slice(0, previousChordCount);
  // The first chord of a song follows its last, as in a loop.
  const contextVoicings = previousVoicings.length > 0 ? previousVoicings : harmony.voicings;
  const triads = suggestNextChords(reduceToTriads(contextVoicings), TRIAD_COUNT);
  const ranking = createSuggestions(triads, contextVoicings.at(-1), harmony, isVoicingUnlocked);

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

/** Pads are played in any order, so a triad is ranked by the sum of its ranks after each pad. */
function rankPaletteTriads(padVoicings: readonly Voicing[]): Triad[] {
  if (padVoicings.length === 0) return suggestNextChords([], TRIAD_COUNT);
  const rankings = reduceToTriads(padVoicings).map((padTriad) =>
    suggestNextChords([padTriad], TRIAD_COUNT).map(encodeTriad),
  );
  const rankSums = TRIAD_INDEXES.map((triad) =>
    rankings.reduce((sum, ranking) => sum + ranking.indexOf(triad), 0),
  );
  return [...TRIAD_INDEXES]
    .sort((left, right) => rankSums[left] - rankSums[right])
    .map(decodeTriad);
}

/** Suggests five chords that no pad has yet, best first. `padVoicings` are in slot order. */
export function suggestPaletteVoicings(
  padVoicings: readonly Voicing[],
  isVoicingUnlocked: VoicingPredicate,
): Voicing[] {
  const triads = rankPaletteTriads(padVoicings);
  const harmony = createHarmony(padVoicings);
  return createSuggestions(triads, padVoicings.at(-1), harmony, isVoicingUnlocked)
    .filter(({ isNew }) => isNew)
    .slice(0, SUGGESTION_COUNT)
    .map(({ voicing }) => voicing);
}
