import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useMidiOutputs, usePlaybackState, useSettings, useStores } from '../../hooks/useStores';

/** Renders nothing unless an active output has clock on. */
export function MidiClockButton(): ReactElement | null {
  const { transport } = useStores().playback;
  const hasClockOutput = useMidiOutputs((state) =>
    state.activeOutputs.some(({ clockOut }) => clockOut),
  );
  const isRunning = usePlaybackState((state) => state.isJamClockRunning);
  const tempo = useSettings((state) => state.jamTempo);

  if (!hasClockOutput) return null;
  return isRunning ? (
    <IconButton
      icon="stop"
      variant="primary"
      accessibilityLabel="Stop MIDI clock"
      onPress={transport.stop}
    />
  ) : (
    <IconButton
      icon="timer-play-outline"
      accessibilityLabel="Start MIDI clock"
      onPress={() => transport.startJamClock(tempo)}
    />
  );
}
