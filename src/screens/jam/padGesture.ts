import { type ComposedGesture, Gesture, PointerType } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PadTouch } from '../../playback/pads/touchVelocity';

const HIGHLIGHT_FADE_MS = 280;
const UNREACHABLE_PAN_DISTANCE_PT = 10_000;

interface PadGestureOptions {
  testId: string;
  padHeight: SharedValue<number>;
  isPressed: SharedValue<boolean>;
  highlightOpacity: SharedValue<number>;
  isLongPressEnabled: boolean;
  onPress: (touch: PadTouch) => void;
  onRelease: () => void;
  onCancel: () => void;
  onLongPress: () => void;
}

/** Runs on the UI thread. Each new touch on the pad is a press, and the last to lift releases it. */
export function createPadGesture({
  testId,
  padHeight,
  isPressed,
  highlightOpacity,
  isLongPressEnabled,
  onPress,
  onRelease,
  onCancel,
  onLongPress,
}: PadGestureOptions): ComposedGesture {
  function startPress(y: number, pressure: number | null): void {
    'worklet';
    scheduleOnRN(onPress, { heightRatio: 1 - y / padHeight.get(), pressure });
    isPressed.set(true);
    highlightOpacity.set(1);
  }

  /** A press ends once: finishing the gesture can report the lifted touch again, as cancelled. */
  function endPress(onEnd: () => void): void {
    'worklet';
    if (!isPressed.get()) return;
    scheduleOnRN(onEnd);
    isPressed.set(false);
    highlightOpacity.set(withTiming(0, { duration: HIGHLIGHT_FADE_MS }));
  }

  // It finishes with fail(), because a recognized gesture cancels touches on other controls.
  const touchGesture = Gesture.Manual()
    .withTestId(`${testId}-touch`)
    .onTouchesDown(({ pointerType, changedTouches }) => {
      if (pointerType !== PointerType.STYLUS) startPress(changedTouches[0].y, null);
    })
    .onTouchesUp(({ numberOfTouches }, manager) => {
      if (numberOfTouches > 0) return;
      endPress(onRelease);
      manager.fail();
    })
    .onTouchesCancelled(() => endPress(onCancel));

  // Only a pan reports pressure. It begins on contact and never activates.
  const stylusGesture = Gesture.Pan()
    .withTestId(`${testId}-stylus`)
    .minDistance(UNREACHABLE_PAN_DISTANCE_PT)
    .onBegin(({ pointerType, y, stylusData }) => {
      if (pointerType === PointerType.STYLUS) startPress(y, stylusData?.pressure || null);
    });

  const longPressGesture = Gesture.LongPress()
    .withTestId(`${testId}-long-press`)
    .enabled(isLongPressEnabled)
    .onStart(() => scheduleOnRN(onLongPress));

  return Gesture.Simultaneous(touchGesture, stylusGesture, longPressGesture);
}
