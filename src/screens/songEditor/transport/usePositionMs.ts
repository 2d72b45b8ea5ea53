import { usePlaybackState, useSongEditor } from '../../../hooks/useStores';
import { getBeatDurationMs } from '../../../music/timing';
import { countBeatsBeforeCursor } from '../../../store/data/songSelection';
import type { Song } from '../../../types/song';

/** The time of the playhead, or of the cursor while stopped. */
export function usePositionMs(song: Song): number {
  const cursor = useSongEditor((state) => state.cursor);
  const playheadMs = usePlaybackState((state) =>
    state.status === 'playing' ? state.positionMs : null,
  );
  return playheadMs ?? countBeatsBeforeCursor(song, cursor) * getBeatDurationMs(song.tempo);
}
