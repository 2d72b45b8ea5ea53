import {
  type Feature,
  scoreFeatures,
  type TableShapes,
} from '../../src/music/prediction/linearModel';
import type { WeightTables } from '../../src/types/transitions';
import { listIndexes } from '../../src/utils/numbers';

/** Damps the first AdaGrad steps, so that a rarely seen cell stays near zero. */
const INITIAL_SQUARED_GRADIENT = 1;
/** Skipping smaller updates shortens the fit. */
const MIN_RESIDUAL = 1e-3;
const WEIGHT_DECIMAL_COUNT = 2;
/** A prime above any example count: stepping by it visits every example, in a scattered order. */
const EXAMPLE_STRIDE = 1_000_003;

export interface TrainingExample {
  /** Computed on demand, because the features of all examples do not fit in the default heap. */
  getFeaturesByCandidate: () => Feature[][];
  expectedCandidate: number;
}

function createTables(
  shapes: TableShapes,
  getCell: (table: string, row: number, column: number) => number,
): WeightTables {
  return Object.fromEntries(
    Object.entries(shapes).map(([table, [rowCount, columnCount]]) => [
      table,
      listIndexes(rowCount).map((row) =>
        listIndexes(columnCount).map((column) => getCell(table, row, column)),
      ),
    ]),
  );
}

function updateWeights(
  example: TrainingExample,
  weights: WeightTables,
  squaredGradients: WeightTables,
  learningRate: number,
): void {
  const featuresByCandidate = example.getFeaturesByCandidate();
  const likelihoods = featuresByCandidate.map((features) =>
    Math.exp(scoreFeatures(features, weights)),
  );
  const totalLikelihood = likelihoods.reduce((sum, likelihood) => sum + likelihood);

  featuresByCandidate.forEach((features, candidate) => {
    const expectedProbability = candidate === example.expectedCandidate ? 1 : 0;
    const residual = expectedProbability - likelihoods[candidate] / totalLikelihood;
    if (Math.abs(residual) < MIN_RESIDUAL) return;
    for (const { table, row, column, value } of features) {
      const gradient = residual * value;
      const squaredGradientRow = squaredGradients[table][row];
      squaredGradientRow[column] += gradient * gradient;
      weights[table][row][column] +=
        (learningRate * gradient) / Math.sqrt(squaredGradientRow[column]);
    }
  });
}

/** Deterministic AdaGrad on the log-likelihood. A low `epochCount` is the regularization. */
export function fitWeights(
  examples: readonly TrainingExample[],
  shapes: TableShapes,
  { epochCount, learningRate }: { epochCount: number; learningRate: number },
): WeightTables {
  const weights = createTables(shapes, () => 0);
  const squaredGradients = createTables(shapes, () => INITIAL_SQUARED_GRADIENT);
  for (let step = 0; step < epochCount * examples.length; step += 1) {
    updateWeights(
      examples[(step * EXAMPLE_STRIDE) % examples.length],
      weights,
      squaredGradients,
      learningRate,
    );
  }
  return createTables(shapes, (table, row, column) =>
    Number(weights[table][row][column].toFixed(WEIGHT_DECIMAL_COUNT)),
  );
}
