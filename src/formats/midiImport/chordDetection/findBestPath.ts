/** A run of beats in one state. `endIndex` is exclusive. */
export interface PathSegment {
  stateIndex: number;
  startIndex: number;
  endIndex: number;
}

/**
 * Viterbi search for the states with the highest total of `scores[beatIndex][stateIndex]`, where a
 * change of state on a beat costs `changePenalties[beatIndex]`.
 */
export function findBestPath(
  scores: readonly number[][],
  changePenalties: readonly number[],
): PathSegment[] {
  const stateCount = scores[0].length;
  // For the best path that ends in each state: its total, and the beat on which it entered it.
  const totals = new Array<number>(stateCount).fill(0);
  const startIndexes = new Array<number>(stateCount).fill(0);
  let bestStateIndex = 0;

  // Every change costs the same, so a change always comes from the best state of the beat before.
  const lastSegments = scores.map((beatScores, beatIndex): PathSegment => {
    const totalAfterChange = totals[bestStateIndex] - changePenalties[beatIndex];
    bestStateIndex = 0;
    for (let stateIndex = 0; stateIndex < stateCount; stateIndex++) {
      if (totalAfterChange > totals[stateIndex]) {
        totals[stateIndex] = totalAfterChange;
        startIndexes[stateIndex] = beatIndex;
      }
      totals[stateIndex] += beatScores[stateIndex];
      if (totals[stateIndex] > totals[bestStateIndex]) bestStateIndex = stateIndex;
    }
    return {
      stateIndex: bestStateIndex,
      startIndex: startIndexes[bestStateIndex],
      endIndex: beatIndex + 1,
    };
  });

  const path: PathSegment[] = [];
  let endIndex = scores.length;
  while (endIndex > 0) {
    const segment = lastSegments[endIndex - 1];
    path.push(segment);
    endIndex = segment.startIndex;
  }
  return path.reverse();
}
