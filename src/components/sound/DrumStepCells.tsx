import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasDrumHit, listBarStepIndexes } from '../../music/arrangement/drumPatterns';
import { getTicksPerBeat, TICKS_PER_SIXTEENTH } from '../../music/timing';
import { DRUM_VOICES, type DrumPreset, type DrumVoice } from '../../types/presets';
import type { Meter } from '../../types/song';

interface DrumStepCellsProps {
  drumPreset: DrumPreset;
  meter: Meter;
  isMuted?: boolean;
}

/** One bar of kick, snare and hat. Empty cells alternate in shade from beat to beat. */
export function DrumStepCells({
  drumPreset,
  meter,
  isMuted = false,
}: DrumStepCellsProps): ReactElement {
  const stepsPerBeat = getTicksPerBeat(meter) / TICKS_PER_SIXTEENTH;

  function getCellClassName(voice: DrumVoice, stepIndex: number): string {
    if (hasDrumHit(drumPreset, voice, stepIndex)) {
      return isMuted ? 'bg-secondary/70' : 'bg-primary/90';
    }
    const beatIndex = Math.floor(stepIndex / stepsPerBeat);
    return beatIndex % 2 === 0 ? 'bg-secondary/10' : 'bg-secondary/20';
  }

  return (
    <View aria-hidden className="gap-[3px] tablet:gap-1">
      {DRUM_VOICES.map((voice) => (
        <View key={voice} className="flex-row gap-[3px] tablet:gap-1">
          {listBarStepIndexes(meter).map((stepIndex) => (
            <View
              key={stepIndex}
              className={`h-[11px] flex-1 rounded-[3px] tablet:h-4 ${getCellClassName(voice, stepIndex)}`}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
