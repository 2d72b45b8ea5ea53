import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const VIEW_WIDTH = 56;
const VIEW_HEIGHT = 32;
const NOTE_HEIGHT = 5;
/** The round line cap plus half of the gap between two notes. */
const NOTE_INSET = 4;
const NOTE_PATTERN = /x-*/g;

/** One string per pitch, highest first. Per step, `x` starts a note, `-` holds it and `.` is silent. */
export type PianoRoll = readonly string[];

interface PianoRollDrawingProps {
  pianoRoll: PianoRoll;
  color: string;
  width: number;
}

function formatRowPath(row: string, y: number): string {
  const stepWidth = VIEW_WIDTH / row.length;
  return Array.from(row.matchAll(NOTE_PATTERN), (match) => {
    const startX = match.index * stepWidth;
    const endX = startX + match[0].length * stepWidth;
    return `M${startX + NOTE_INSET} ${y}H${endX - NOTE_INSET}`;
  }).join('');
}

export function PianoRollDrawing({ pianoRoll, color, width }: PianoRollDrawingProps): ReactElement {
  const rowHeight = VIEW_HEIGHT / pianoRoll.length;
  const rowPaths = pianoRoll.map((row, rowIndex) =>
    formatRowPath(row, (rowIndex + 0.5) * rowHeight),
  );

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path d={rowPaths.join('')} stroke={color} strokeWidth={NOTE_HEIGHT} strokeLinecap="round" />
    </Svg>
  );
}
