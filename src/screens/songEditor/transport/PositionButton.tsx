import { type ReactElement, useMemo } from 'react';

import { TransportButton } from './TransportButton';
import { usePlaybackState, useSongEditor } from '../../../hooks/useStores';
import { getBeatDurationMs } from '../../../music/timing';
import { countBeatsBeforeCursor } from '../../../store/data/songSelection';
import type { Song } from '../../../types/song';
import { formatDuration } from '../../../utils/formatDuration';

interface PositionButtonProps {
  song: Song;
  onReturnToStart: () => void;
}

/** Shows the time of the playhead, or of the cursor while stopped. */
export function PositionButton({ song, onReturnToStart }: PositionButtonProps): ReactElement {
  const cursor = useSongEditor((state) => state.cursor);
  const playheadMs = usePlaybackState((state) =>
    state.status === 'playing' ? state.positionMs : null,
  );
  const cursorMs = useMemo(
    () => countBeatsBeforeCursor(song, cursor) * getBeatDurationMs(song.tempo),
    [song, cursor],
  );

  return (
    <TransportButton
      accessibilityLabel="Return to start"
      icon="skip-previous"
      value={formatDuration(playheadMs ?? cursorMs)}
      onPress={onReturnToStart}
    />
  );
}
