/** Matrices of log-linear weights, by table name. */
export type WeightTables = Record<string, number[][]>;

export interface TransitionModel {
  nextChord: WeightTables;
  tonic: WeightTables;
}

export interface DataCredit {
  title: string;
  authors: string;
  license: string;
  url: string;
}
