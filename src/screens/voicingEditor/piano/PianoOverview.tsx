import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { formatKeyboardPercent, getCenteredOffset, WHITE_KEY_COUNT } from './pianoViewport';
import { MiniKeyboard } from '../../../components/voicing/MiniKeyboard';
import { getNoteName } from '../../../music/notes';
import { type IntegerRange, MIDI_NOTE_RANGE } from '../../../types/limits';

/** A drag that moves less than this sideways is left to the vertical scroll view. */
const DRAG_THRESHOLD_PT = 4;

interface PianoOverviewProps {
  notes: readonly number[];
  color: string;
  /** Of both the overview and the piano's viewport. */
  widthPt: number;
  visibleKeyCount: number;
  visibleNoteRange: IntegerRange;
  scrollOffsetPt: SharedValue<number>;
  onScrollToKey: (keyOffset: number, isAnimated: boolean) => void;
}

/** The piano's scroll bar: all 128 keys, with a frame around the visible ones. */
export function PianoOverview({
  notes,
  color,
  widthPt,
  visibleKeyCount,
  visibleNoteRange,
  scrollOffsetPt,
  onScrollToKey,
}: PianoOverviewProps): ReactElement {
  const scale = visibleKeyCount / WHITE_KEY_COUNT;
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffsetPt.get() * scale }],
  }));

  function centerFrame(centerPt: number): void {
    const center = (centerPt / widthPt) * WHITE_KEY_COUNT;
    onScrollToKey(getCenteredOffset(center, visibleKeyCount), false);
  }

  function moveFrame(pageCount: number): void {
    const viewportCenterPt = scrollOffsetPt.get() + widthPt / 2;
    centerFrame((viewportCenterPt + pageCount * widthPt) * scale);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
      .onUpdate(({ x }) => centerFrame(x)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => centerFrame(x)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label="Keyboard position"
        aria-valuetext={`${getNoteName(visibleNoteRange.min)} to ${getNoteName(visibleNoteRange.max)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveFrame(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="h-11 justify-center overflow-hidden"
      >
        <MiniKeyboard notes={notes} color={color} range={MIDI_NOTE_RANGE} className="h-6 w-full" />
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, frameStyle]}>
          <View
            className="my-1.5 flex-1 rounded-md border-2 border-accent"
            style={{ width: formatKeyboardPercent(visibleKeyCount) }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
