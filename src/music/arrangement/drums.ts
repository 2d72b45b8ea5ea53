import { getDrumPreset } from '../../seed/factoryPresets';
import type { NoteEvent } from '../../types/arrangement';
import { DRUM_VOICES, type DrumPreset, type DrumVoice } from '../../types/presets';
import type { Meter } from '../../types/song';
import { DRUM_NOTES } from '../generalMidi';
import { getTicksPerBeat, TICKS_PER_SIXTEENTH } from '../timing';
import { hasDrumHit, listBarStepIndexes } from './drumPatterns';
import type { TimedSection } from './timeline';

const ON_BEAT_VELOCITIES: Record<DrumVoice, number> = { kick: 105, snare: 100, hat: 80 };
const OFF_BEAT_VELOCITIES: Record<DrumVoice, number> = { kick: 88, snare: 78, hat: 58 };

interface DrumHit {
  note: number;
  velocity: number;
  /** From the start of the bar. */
  offsetTicks: number;
}

export function arrangeDrums(timedSections: readonly TimedSection[], meter: Meter): NoteEvent[] {
  const events: NoteEvent[] = [];
  for (const { section, bars } of timedSections) {
    if (section.drumPresetId === null) continue;
    const hits = listBarHits(getDrumPreset(section.drumPresetId), meter);
    for (const bar of bars) {
      for (const { note, velocity, offsetTicks } of hits) {
        if (offsetTicks >= bar.durationTicks) break;
        const startTick = bar.startTick + offsetTicks;
        events.push({ note, velocity, startTick, durationTicks: TICKS_PER_SIXTEENTH });
      }
    }
  }
  return events;
}

/** The hits of one full bar, in ascending order of `offsetTicks`. */
function listBarHits(drumPreset: DrumPreset, meter: Meter): DrumHit[] {
  const ticksPerBeat = getTicksPerBeat(meter);
  const hits: DrumHit[] = [];
  for (const stepIndex of listBarStepIndexes(meter)) {
    const offsetTicks = stepIndex * TICKS_PER_SIXTEENTH;
    const velocities = offsetTicks % ticksPerBeat === 0 ? ON_BEAT_VELOCITIES : OFF_BEAT_VELOCITIES;
    for (const voice of DRUM_VOICES) {
      if (hasDrumHit(drumPreset, voice, stepIndex)) {
        hits.push({ note: DRUM_NOTES[voice], velocity: velocities[voice], offsetTicks });
      }
    }
  }
  return hits;
}
