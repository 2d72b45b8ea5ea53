import type { ReactElement } from 'react';

import type { VoicingUsage } from '../../store/data/voicingUsage';
import type { JamPad } from '../../types/jam';
import { ActionRow } from '../ActionRow';
import { RowContent, type RowContentProps } from '../RowContent';
import { RowGroup } from '../RowGroup';

interface VoicingUsageListProps {
  usage: VoicingUsage;
  onOpenSong?: (songId: string) => void;
  onOpenJam?: () => void;
}

interface UsageRowProps extends RowContentProps {
  onPress?: () => void;
}

function formatPadNumbers(pads: readonly JamPad[]): string {
  const padNumbers = pads.map((pad) => pad.slot + 1).join(', ');
  return `${pads.length === 1 ? 'Pad' : 'Pads'} ${padNumbers}`;
}

function UsageRow({ onPress, ...contentProps }: UsageRowProps): ReactElement {
  if (!onPress) return <RowContent {...contentProps} />;
  return <ActionRow {...contentProps} trailingIcon="chevron-right" onPress={onPress} />;
}

/** Lists the pads and songs that use a voicing. A row is tappable when its handler is given. */
export function VoicingUsageList({
  usage: { songs, pads },
  onOpenSong,
  onOpenJam,
}: VoicingUsageListProps): ReactElement {
  return (
    <RowGroup>
      {pads.length > 0 && (
        <UsageRow
          icon="view-grid-outline"
          title="Jam"
          description={formatPadNumbers(pads)}
          onPress={onOpenJam}
        />
      )}
      {songs.map((song) => (
        <UsageRow
          key={song.id}
          icon="playlist-music-outline"
          title={song.name}
          onPress={onOpenSong && (() => onOpenSong(song.id))}
        />
      ))}
    </RowGroup>
  );
}
