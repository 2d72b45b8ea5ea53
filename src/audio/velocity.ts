import { VELOCITY_RANGE } from '../types/limits';

/** Flatter than General MIDI's square law, so that low velocities are audible on a phone speaker. */
const VELOCITY_EXPONENT = 1.5;

/** Linear gain, 0-1: the level of a note in a song, and the player volume for a chord clip. */
export function getVelocityGain(velocity: number): number {
  return (velocity / VELOCITY_RANGE.max) ** VELOCITY_EXPONENT;
}
