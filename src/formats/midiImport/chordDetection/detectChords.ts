import { DEFAULT_CARD_SETTINGS } from '../../../music/song/songRecords';
import { MAX_CARD_COUNT } from '../../../types/limits';
import { listIndexes } from '../../../utils/numbers';
import type { MidiNote } from '../../midi/midiFile';
import { getMaxEndTick, getMeanVelocity, getMinStartTick } from '../noteStatistics';
import { type ChordSequence, countCards, createCardLimitError } from '../songCandidate';
import type { ImportTimeline } from '../timeline';
import { type BeatGrid, createBeatGrid, getBeatIndex } from './beatGrid';
import { createBeatProfiles } from './beatProfiles';
import type { PathSegment } from './findBestPath';
import { listHarmonyParts } from './harmonyParts';
import { segmentChords } from './segmentChords';
import { listTonalTracks } from './tonalNotes';
import { TRIAD_TEMPLATES, getTriadNotes } from './triads';

/** With this many chords, their changes are better evidence of the bar lines than the file's start. */
const MIN_FULL_SONG_CHORD_COUNT = 16;

/** Finds the harmony across all tracks. Throws ImportError when no song could be this long. */
export function detectChords(timeline: ImportTimeline): ChordSequence {
  const noteTracks = listTonalTracks(timeline);
  const notes = noteTracks.flat();
  const durationTicks = getMaxEndTick(notes) - getMinStartTick(notes);
  // Checked first, because the analysis allocates memory for every beat.
  const minCardCount = countCards({ beats: durationTicks / timeline.ticksPerBeat });
  if (minCardCount > MAX_CARD_COUNT) throw createCardLimitError(minCardCount);

  const grid = createBeatGrid(notes, timeline.ticksPerBeat);
  const profiles = createBeatProfiles(listHarmonyParts({ ...timeline, noteTracks }), grid);
  const segments = segmentChords(profiles, timeline.timing);
  const notesByBeat = groupNotesByBeat(notes, grid);
  const leadInBeats = countLeadInBeats(segments, grid, timeline.timing.timeSigNum);

  const spans = segments.map(({ stateIndex, startIndex, endIndex }) => {
    const addedBeats = startIndex === 0 ? leadInBeats : 0;
    const startedNotes = notesByBeat.slice(startIndex, endIndex).flat();
    return {
      notes: getTriadNotes(TRIAD_TEMPLATES[stateIndex], profiles.slice(startIndex, endIndex)),
      beats: endIndex - startIndex + addedBeats,
      velocity:
        startedNotes.length > 0 ? getMeanVelocity(startedNotes) : DEFAULT_CARD_SETTINGS.velocity,
      sourceTick: Math.max(0, grid.beatTicks[startIndex] - addedBeats * grid.ticksPerBeat),
    };
  });
  return { spans, adjustments: [] };
}

function groupNotesByBeat(notes: readonly MidiNote[], grid: BeatGrid): MidiNote[][] {
  const notesByBeat = grid.beatTicks.map((): MidiNote[] => []);
  for (const note of notes) notesByBeat[getBeatIndex(grid, note.startTick)].push(note);
  return notesByBeat;
}

/**
 * A song that starts with a pickup would have all its chords off the bar lines, and so off the
 * drums. Returns the beats to add to the first chord so that the most changes land on bar lines.
 */
function countLeadInBeats(
  segments: readonly PathSegment[],
  grid: BeatGrid,
  beatsPerBar: number,
): number {
  const silentBeatCount = Math.max(0, Math.round(grid.beatTicks[0] / grid.ticksPerBeat));
  const isFullSong = segments.length >= MIN_FULL_SONG_CHORD_COUNT;
  const optionCount = isFullSong ? beatsPerBar : Math.min(beatsPerBar, silentBeatCount + 1);
  const alignedBeatCounts = listIndexes(optionCount).map((leadInBeats) =>
    segments
      .filter(({ startIndex }) => (startIndex + leadInBeats) % beatsPerBar === 0)
      .reduce((total, { startIndex, endIndex }) => total + endIndex - startIndex, 0),
  );
  return alignedBeatCounts.indexOf(Math.max(...alignedBeatCounts));
}
