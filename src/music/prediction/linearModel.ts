import type { WeightTables } from '../../types/transitions';

/** Adds `value` times one cell of a weight table to the score of a candidate. */
export interface Feature<Table extends string = string> {
  table: Table;
  row: number;
  column: number;
  value: number;
}

export type TableShapes = Record<string, [rowCount: number, columnCount: number]>;

export function createFeature<Table extends string>(
  table: Table,
  row: number,
  column: number,
  value = 1,
): Feature<Table> {
  return { table, row, column, value };
}

export function scoreFeatures(features: readonly Feature[], weights: WeightTables): number {
  return features.reduce(
    (sum, { table, row, column, value }) => sum + weights[table][row][column] * value,
    0,
  );
}

/** Returns the indexes of `featuresByCandidate`, highest score first. */
export function rankCandidates(
  featuresByCandidate: readonly Feature[][],
  weights: WeightTables,
): number[] {
  const scores = featuresByCandidate.map((features) => scoreFeatures(features, weights));
  return Array.from(scores.keys()).sort((left, right) => scores[right] - scores[left]);
}
