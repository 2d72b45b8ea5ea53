export interface JamPad {
  id: string;
  /** Zero-based index in the pad grid, in row-major order. */
  slot: number;
  voicingId: string;
  /** `#rrggbb`. */
  color: string;
}

export interface PadPress {
  voicingId: string;
  velocity: number;
  /** Touch-down time on the monotonic clock. */
  timestampMs: number;
}
