import { fireEvent, screen } from '@testing-library/react-native';
import {
  type GestureTouchEvent,
  type ManualGesture,
  PointerType,
  State,
} from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { runAndSettle } from './app';
import type { FakeMidiOut } from '../midi.fake';
import { getLabel } from './elements';

export const PAD_HEIGHT = 200;
const TOUCH_HANDLER_NAMES = {
  down: 'onTouchesDown',
  up: 'onTouchesUp',
  cancelled: 'onTouchesCancelled',
} as const;

function layOutPad(slot: number) {
  const layout = { x: 0, y: 0, width: 80, height: PAD_HEIGHT };
  fireEvent(screen.getByTestId(`pad-${slot}`), 'layout', { nativeEvent: { layout } });
}

/** `fireGestureHandler` cannot send touch events. `numberOfTouches` counts those still down. */
export function emitPadTouch(
  slot: number,
  type: keyof typeof TOUCH_HANDLER_NAMES,
  { y = 0, numberOfTouches = 0 } = {},
) {
  const { handlers, handlerTag } = getByGestureTestId(`pad-${slot}-touch`) as ManualGesture;
  const event = { pointerType: PointerType.TOUCH, changedTouches: [{ y }], numberOfTouches };
  const stateManager = {
    handlerTag,
    begin: jest.fn(),
    activate: jest.fn(),
    fail: jest.fn(),
    end: jest.fn(),
  };
  handlers[TOUCH_HANDLER_NAMES[type]]?.(event as GestureTouchEvent, stateManager);
}

export function pressPad(slot: number, y = PAD_HEIGHT / 2) {
  layOutPad(slot);
  return runAndSettle(() => emitPadTouch(slot, 'down', { y, numberOfTouches: 1 }));
}

export function releasePad(slot: number, remainingTouchCount = 0) {
  return runAndSettle(() => emitPadTouch(slot, 'up', { numberOfTouches: remainingTouchCount }));
}

export async function tapPad(slot: number, y?: number) {
  await pressPad(slot, y);
  await releasePad(slot);
}

export function pressPadWithStylus(slot: number, pressure: number) {
  const event = { pointerType: PointerType.STYLUS, y: 0, stylusData: { pressure } };
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(`pad-${slot}-stylus`), [
      { ...event, state: State.BEGAN },
      { ...event, state: State.FAILED },
    ]),
  );
}

export function longPressPad(slot: number) {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId(`pad-${slot}-long-press`)));
}

/** The accessibility labels of the visible pads, in slot order. */
export function listPadLabels(): string[] {
  return screen.queryAllByRole('button', { name: / pad(, locked)?$/ }).map(getLabel);
}

export function listNoteOnMessages(midiOut: FakeMidiOut) {
  return midiOut.getSentMessages().filter((message) => message.type === 'noteOn');
}
