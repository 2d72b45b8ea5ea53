import type { DrumPreset, DrumVoice } from '../../types/presets';
import type { Meter } from '../../types/song';
import { listIndexes } from '../../utils/numbers';
import { formatMeter, getTicksPerBar, TICKS_PER_SIXTEENTH } from '../timing';

/** A step is a sixteenth note. */
export function listBarStepIndexes(meter: Meter): number[] {
  return listIndexes(getTicksPerBar(meter) / TICKS_PER_SIXTEENTH);
}

/** The pattern wraps in a bar that has more steps than it does. */
export function hasDrumHit(drumPreset: DrumPreset, voice: DrumVoice, stepIndex: number): boolean {
  const steps = drumPreset.steps[voice];
  return steps[stepIndex % steps.length];
}

export function matchesMeter(drumPreset: DrumPreset, meter: Meter): boolean {
  return drumPreset.meters.includes(formatMeter(meter));
}
