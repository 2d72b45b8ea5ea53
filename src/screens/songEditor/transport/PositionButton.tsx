import type { ReactElement } from 'react';

import { TransportButton } from './TransportButton';
import { usePositionMs } from './usePositionMs';
import type { Song } from '../../../types/song';
import { formatDuration } from '../../../utils/formatDuration';

interface PositionButtonProps {
  song: Song;
  onReturnToStart: () => void;
}

export function PositionButton({ song, onReturnToStart }: PositionButtonProps): ReactElement {
  const positionMs = usePositionMs(song);

  return (
    <TransportButton
      accessibilityLabel="Return to start"
      icon="skip-previous"
      value={formatDuration(positionMs)}
      onPress={onReturnToStart}
    />
  );
}
