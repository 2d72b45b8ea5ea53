import { useMemo } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { DEFAULT_CARD_SETTINGS } from '../../music/song/songRecords';
import { createVelocityReader, type PadTouch } from '../../playback/pads/touchVelocity';
import type { JamPad } from '../../types/jam';

export interface PadActions {
  pressPad(pad: JamPad, touch: PadTouch): void;
  /** A screen reader's activation, which has no position and no touch-up. */
  triggerPad(pad: JamPad): void;
  releasePad(padId: string): void;
  cancelPad(padId: string): void;
}

/** The result keeps its identity. Each press starts the sound before anything else happens. */
export function usePadActions(): PadActions {
  const { audio, device } = useServices();
  const { playback, padStore, settingsStore } = useStores();

  return useMemo(() => {
    const readVelocity = createVelocityReader();

    function playPad({ id, voicingId }: JamPad, velocity: number, mode: 'press' | 'trigger'): void {
      const timestampMs = audio.clock.getTimeMs();
      playback.pads[mode](id, velocity);
      if (settingsStore.getState().isHapticsEnabled) device.playHapticImpact();
      padStore.getState().recordPadPress({ voicingId, velocity, timestampMs });
    }

    return {
      pressPad: (pad, touch) => playPad(pad, readVelocity(touch), 'press'),
      triggerPad: (pad) => playPad(pad, DEFAULT_CARD_SETTINGS.velocity, 'trigger'),
      releasePad: playback.pads.release,
      cancelPad: playback.pads.cancel,
    };
  }, [audio, device, playback, padStore, settingsStore]);
}
