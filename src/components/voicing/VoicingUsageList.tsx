import type { ReactElement } from 'react';

import type { VoicingUsage } from '../../store/data/voicingUsage';
import type { JamPad } from '../../types/jam';
import { formatCount } from '../../utils/text';
import { ActionRow } from '../ActionRow';
import { RowContent, type RowContentProps } from '../RowContent';
import { RowGroup } from '../RowGroup';

/** The rows are not virtualized, because they scroll with a sheet or dialog. */
const MAX_SONG_ROW_COUNT = 50;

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
  const omittedSongCount = songs.length - MAX_SONG_ROW_COUNT;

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
      {songs.slice(0, MAX_SONG_ROW_COUNT).map((song) => (
        <UsageRow
          key={song.id}
          icon="playlist-music-outline"
          title={song.name}
          onPress={onOpenSong && (() => onOpenSong(song.id))}
        />
      ))}
      {omittedSongCount > 0 && (
        <RowContent icon="dots-horizontal" title={formatCount(omittedSongCount, 'more song')} />
      )}
    </RowGroup>
  );
}
