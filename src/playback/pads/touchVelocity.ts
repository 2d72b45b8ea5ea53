import type { IntegerRange } from '../../types/limits';
import { clampToRange } from '../../utils/numbers';

const TOUCH_VELOCITY_RANGE: IntegerRange = { min: 40, max: 127 };

export interface PadTouch {
  /** 0 at the bottom of the pad and 1 at the top. */
  heightRatio: number;
  /** 0-1, or null when the device reports none. */
  pressure: number | null;
}

/** A device without a sensor reports a constant pressure, so pressure applies once it has varied. */
export function createVelocityReader(): (touch: PadTouch) => number {
  const { min, max } = TOUCH_VELOCITY_RANGE;
  let firstPressure: number | null = null;
  let hasPressureVaried = false;

  function getIntensity({ heightRatio, pressure }: PadTouch): number {
    if (pressure === null) return heightRatio;
    firstPressure ??= pressure;
    hasPressureVaried ||= pressure !== firstPressure;
    return hasPressureVaried ? pressure : heightRatio;
  }

  return (touch) =>
    clampToRange(Math.round(min + getIntensity(touch) * (max - min)), TOUCH_VELOCITY_RANGE);
}
