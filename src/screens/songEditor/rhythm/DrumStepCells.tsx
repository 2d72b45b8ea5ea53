import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listBarSteps } from '../../../music/arrangement/drumPatterns';
import { getTicksPerBeat, TICKS_PER_SIXTEENTH } from '../../../music/timing';
import { DRUM_VOICES, type DrumPreset } from '../../../types/presets';
import type { Meter } from '../../../types/song';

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

  function getCellClassName(isHit: boolean, stepIndex: number): string {
    if (isHit) return isMuted ? 'bg-secondary/70' : 'bg-primary/90';
    const beatIndex = Math.floor(stepIndex / stepsPerBeat);
    return beatIndex % 2 === 0 ? 'bg-secondary/10' : 'bg-secondary/20';
  }

  return (
    <View aria-hidden className="gap-[3px] tablet:gap-1">
      {DRUM_VOICES.map((voice) => (
        <View key={voice} className="flex-row gap-[3px] tablet:gap-1">
          {listBarSteps(drumPreset, voice, meter).map((isHit, stepIndex) => (
            <View
              key={stepIndex}
              className={`h-[11px] flex-1 rounded-[3px] tablet:h-4 ${getCellClassName(isHit, stepIndex)}`}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
