const BASE_NAME = 'New song';

/** Returns the first of "New song", "New song 2", "New song 3", etc. that is not in use. */
export function getNewSongName(existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames);
  let name = BASE_NAME;
  for (let ordinal = 2; usedNames.has(name); ordinal += 1) name = `${BASE_NAME} ${ordinal}`;
  return name;
}
