import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { FeelMode } from '../../../types/song';

const VIEW_WIDTH = 56;
const VIEW_HEIGHT = 32;
/** From the lowest note to the highest. */
const NOTE_Y_COORDINATES = [26, 16, 6];
const SHORT_NOTE_WIDTH = 5;

interface NoteLine {
  startX: number;
  endX: number;
  y: number;
}

function createShortNote(startX: number, noteIndex: number): NoteLine {
  const y = NOTE_Y_COORDINATES[noteIndex % NOTE_Y_COORDINATES.length];
  return { startX, endX: startX + SHORT_NOTE_WIDTH, y };
}

function createBlockChord(startX: number): NoteLine[] {
  return NOTE_Y_COORDINATES.map((_, noteIndex) => createShortNote(startX, noteIndex));
}

const NOTE_LINES: Record<FeelMode, NoteLine[]> = {
  Strum: [3, 9, 15].map((startX, index) => ({ startX, endX: 53, y: NOTE_Y_COORDINATES[index] })),
  Comping: [14, 38].flatMap(createBlockChord),
  Arp: [3, 12, 21, 30, 39, 48].map(createShortNote),
  Gate: [3, 18, 33, 48].flatMap(createBlockChord),
};

interface FeelModeDrawingProps {
  feelMode: FeelMode;
  color: string;
  width: number;
}

/** A piano roll of a triad: time runs to the right and pitch upwards. */
export function FeelModeDrawing({ feelMode, color, width }: FeelModeDrawingProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      {NOTE_LINES[feelMode].map(({ startX, endX, y }) => (
        <Line
          key={`${startX},${y}`}
          x1={startX}
          x2={endX}
          y1={y}
          y2={y}
          stroke={color}
          strokeWidth={5}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
