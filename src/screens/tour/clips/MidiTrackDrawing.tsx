import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useChordTint } from '../../../hooks/useChordTint';
import type { NoteEvent } from '../../../types/arrangement';

/** Separates repeated notes. */
const NOTE_GAP_TICKS = 30;
/** In view box units: a row is 1 high. */
const NOTE_HEIGHT = 0.75;

interface MidiTrackDrawingProps {
  noteEvents: readonly NoteEvent[];
  durationTicks: number;
  color: string;
}

/** Fills its parent, with one row for each pitch in `noteEvents`. */
export const MidiTrackDrawing = memo(function MidiTrackDrawing({
  noteEvents,
  durationTicks,
  color,
}: MidiTrackDrawingProps): ReactElement {
  const { graphicColor, ...tintStyle } = useChordTint(color);
  const pitches = [...new Set(noteEvents.map(({ note }) => note))];
  pitches.sort((left, right) => right - left);
  const notePaths = noteEvents.map(
    (event) =>
      `M${event.startTick} ${pitches.indexOf(event.note)}h${event.durationTicks - NOTE_GAP_TICKS}v${NOTE_HEIGHT}H${event.startTick}z`,
  );

  return (
    <View className="flex-1 rounded-lg border p-1.5" style={tintStyle}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${durationTicks} ${pitches.length}`}
        preserveAspectRatio="none"
      >
        <Path d={notePaths.join('')} fill={graphicColor} />
      </Svg>
    </View>
  );
});
