import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getStrumNotes } from '../../music/strum';
import type { StrumFeel } from '../../types/presets';

const VIEW_WIDTH = 56;
const VIEW_HEIGHT = 32;
const HORIZONTAL_INSET = 3;
/** From the lowest note to the highest. */
const NOTE_Y_COORDINATES = [28, 20, 12, 4];
/** The time that the width of one strum represents. */
const VISIBLE_DURATION_MS = 270;

interface StrumFeelDrawingProps {
  strumFeel: StrumFeel;
  color: string;
  width: number;
}

interface NoteLine {
  startX: number;
  endX: number;
  y: number;
}

function listNoteLines(strumFeel: StrumFeel): NoteLine[] {
  const strumIndexes = strumFeel.direction === 'alt' ? [0, 1] : [0];
  const strumWidth = VIEW_WIDTH / strumIndexes.length;
  const unitsPerMs = (VIEW_WIDTH - 2 * HORIZONTAL_INSET) / VISIBLE_DURATION_MS;
  const noteIndexes = [...NOTE_Y_COORDINATES.keys()];

  return strumIndexes.flatMap((strumIndex) =>
    getStrumNotes(noteIndexes, strumFeel, strumIndex, Infinity).map(({ note, offsetMs }) => ({
      startX: strumIndex * strumWidth + HORIZONTAL_INSET + offsetMs * unitsPerMs,
      endX: (strumIndex + 1) * strumWidth - HORIZONTAL_INSET,
      y: NOTE_Y_COORDINATES[note],
    })),
  );
}

/** A piano roll of a four-note chord: time runs to the right and pitch upwards. */
export function StrumFeelDrawing({ strumFeel, color, width }: StrumFeelDrawingProps): ReactElement {
  const noteLines = listNoteLines(strumFeel);
  const sustainPath = noteLines.map(({ startX, endX, y }) => `M${startX} ${y}H${endX}`).join('');
  const onsetPath = noteLines.map(({ startX, y }) => `M${startX} ${y}h1`).join('');

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path d={sustainPath} stroke={color} strokeWidth={2} strokeLinecap="round" opacity={0.35} />
      <Path d={onsetPath} stroke={color} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}
