import type { DrumPreset, DrumVoice } from '../../types/presets';
import type { Meter } from '../../types/song';
import { listIndexes } from '../../utils/numbers';
import { formatMeter, getTicksPerBar, TICKS_PER_SIXTEENTH } from '../timing';

/** One entry per sixteenth note. A bar shorter than the pattern cuts it; a longer one wraps it. */
export function listBarSteps(drumPreset: DrumPreset, voice: DrumVoice, meter: Meter): boolean[] {
  const steps = drumPreset.steps[voice];
  const stepCount = getTicksPerBar(meter) / TICKS_PER_SIXTEENTH;
  return listIndexes(stepCount).map((stepIndex) => steps[stepIndex % steps.length]);
}

export function matchesMeter(drumPreset: DrumPreset, meter: Meter): boolean {
  return drumPreset.meters.includes(formatMeter(meter));
}
