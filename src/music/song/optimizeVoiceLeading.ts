import { listSongVoicings, replaceSongVoicings } from './songVoicings';
import type { Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';
import { findMinBy } from '../../utils/findMinBy';
import { memoize } from '../../utils/memoize';
import { listChordVoicings } from '../chords/libraryChords';
import { getNoteMovement } from '../chords/noteMovement';

/** The sequence with the least movement among those that end on `voicing`. */
interface VoicingPath {
  voicing: Voicing;
  totalMovement: number;
  previousPath: VoicingPath | null;
}

/** `voicing` comes first, so that it stays unless another candidate is strictly better. */
function listCandidates(voicing: Voicing): Voicing[] {
  const alternatives = listChordVoicings(voicing.root, voicing.notes).filter(
    ({ id }) => id !== voicing.id,
  );
  return [voicing, ...alternatives];
}

function extendBestPath(paths: readonly VoicingPath[], voicing: Voicing): VoicingPath {
  if (paths.length === 0) return { voicing, totalMovement: 0, previousPath: null };
  const extendedPaths = paths.map((previousPath) => ({
    voicing,
    totalMovement:
      previousPath.totalMovement + getNoteMovement(previousPath.voicing.notes, voicing.notes),
    previousPath,
  }));
  return findMinBy(extendedPaths, (path) => path.totalMovement);
}

function listPathVoicingIds(lastPath: VoicingPath): string[] {
  const voicingIds: string[] = [];
  for (let path: VoicingPath | null = lastPath; path; path = path.previousPath) {
    voicingIds.push(path.voicing.id);
  }
  return voicingIds.reverse();
}

/**
 * Gives each card its own voicing or a factory voicing of the same chord, so that the total note
 * movement across the song is least (Viterbi). Returns `song` itself when it is already optimal.
 */
export function optimizeVoiceLeading(song: Song, voicingsById: VoicingsById): Song {
  const candidatesByCard = listSongVoicings(song, voicingsById).map(memoize(listCandidates));
  const paths = candidatesByCard.reduce<VoicingPath[]>(
    (previousPaths, candidates) =>
      candidates.map((candidate) => extendBestPath(previousPaths, candidate)),
    [],
  );
  if (paths.length === 0) return song;
  const bestPath = findMinBy(paths, (path) => path.totalMovement);
  return replaceSongVoicings(song, listPathVoicingIds(bestPath));
}
