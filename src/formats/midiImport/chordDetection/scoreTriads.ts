import { type BeatProfile, createPitchClassVector } from './beatProfiles';
import { TRIAD_TEMPLATES } from './triads';

// Weights are relative to one chord tone that sounds for the whole beat.
const ROOT_BASS_WEIGHT = 0.7;
/** The pitch classes of the surrounding beats stand in for the key. They supply a missing third. */
const KEY_WEIGHT = 0.2;
const KEY_RADIUS_BEATS = 16;

/** Returns, for each beat, how well each of TRIAD_TEMPLATES fits it. */
export function scoreTriads(profiles: readonly BeatProfile[]): number[][] {
  const cumulativeChroma = accumulateChroma(profiles);

  return profiles.map(({ chroma, bass }, beatIndex) => {
    const startIndex = Math.max(0, beatIndex - KEY_RADIUS_BEATS);
    const endIndex = Math.min(profiles.length, beatIndex + KEY_RADIUS_BEATS + 1);
    const toneScores = chroma.map((value, pitchClass) => {
      const keyTotal =
        cumulativeChroma[endIndex][pitchClass] - cumulativeChroma[startIndex][pitchClass];
      return value + (KEY_WEIGHT * keyTotal) / (endIndex - startIndex);
    });

    return TRIAD_TEMPLATES.map(
      ({ root, third, fifth, type }) =>
        toneScores[root] +
        toneScores[third] +
        toneScores[fifth] +
        ROOT_BASS_WEIGHT * bass[root] -
        type.penalty,
    );
  });
}

/** Element `n` is the sum of the chroma of the first `n` beats. */
function accumulateChroma(profiles: readonly BeatProfile[]): number[][] {
  const sums = [createPitchClassVector()];
  profiles.forEach(({ chroma }, beatIndex) => {
    sums.push(chroma.map((value, pitchClass) => value + sums[beatIndex][pitchClass]));
  });
  return sums;
}
