import type { CorpusSong } from './progressionCorpus';
import { listIndexes } from '../../src/utils/numbers';

/** Short enough to unite the corpus's variant spellings ("Barbra" and "Barbara Streisand"). */
const ARTIST_KEY_LENGTH = 4;
const COLLABORATOR_SEPARATOR_PATTERN = /,|&| and /;

function getArtistKeys(artist: string): string[] {
  return artist
    .toLowerCase()
    .split(COLLABORATOR_SEPARATOR_PATTERN)
    .map((name) => name.replace(/\bthe\b|\W/g, '').slice(0, ARTIST_KEY_LENGTH));
}

/** Songs that share a credited artist, directly or through a collaboration, form one group. */
function groupSongsByArtist(songs: readonly CorpusSong[]): CorpusSong[][] {
  let groups: { artistKeys: string[]; songs: CorpusSong[] }[] = [];
  for (const song of songs) {
    const artistKeys = getArtistKeys(song.artist);
    const relatedGroups = groups.filter((group) =>
      group.artistKeys.some((key) => artistKeys.includes(key)),
    );
    groups = groups.filter((group) => !relatedGroups.includes(group));
    groups.push({
      artistKeys: [...relatedGroups.flatMap((group) => group.artistKeys), ...artistKeys],
      songs: [...relatedGroups.flatMap((group) => group.songs), song],
    });
  }
  return groups.map((group) => group.songs);
}

/** Partitions `songs` so that no artist appears in two folds. */
export function splitFoldsByArtist(
  songs: readonly CorpusSong[],
  foldCount: number,
): CorpusSong[][] {
  const groups = groupSongsByArtist(songs).sort((left, right) => right.length - left.length);
  return listIndexes(foldCount).map((foldIndex) =>
    groups.filter((_, groupIndex) => groupIndex % foldCount === foldIndex).flat(),
  );
}
