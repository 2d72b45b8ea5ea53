import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PianoKey } from './PianoKey';
import { PianoOverview } from './PianoOverview';
import {
  getOffsetForChange,
  getVisibleKeyCount,
  getVisibleNoteRange,
  WHITE_KEY_COUNT,
} from './pianoViewport';
import { spellNotes } from '../../../music/chords/analyzeNotes';
import type { NoteChange } from '../../../music/voicingDraft';
import { MIDI_NOTE_RANGE } from '../../../types/limits';
import { isIntegerInRange, listIntegers } from '../../../utils/numbers';

const WINDOW_HEIGHT_FRACTION = 0.2;

interface PianoStripProps {
  notes: readonly number[];
  color: string;
  /** The piano scrolls whenever this object is replaced. */
  scrollTarget: NoteChange;
  onPressKey: (note: number) => void;
}

export function PianoStrip({
  notes,
  color,
  scrollTarget,
  onPressKey,
}: PianoStripProps): ReactElement {
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const [widthPt, setWidthPt] = useState(windowSize.width);

  const visibleKeyCount = getVisibleKeyCount(widthPt);
  const keyWidthPt = widthPt / visibleKeyCount;
  const keyHeightPt = Math.round(windowSize.height * WINDOW_HEIGHT_FRACTION);
  const namesByNote = spellNotes(notes);

  const scrollOffsetPt = useSharedValue(0);
  const [firstKeyIndex, setFirstKeyIndex] = useState(() =>
    getOffsetForChange(scrollTarget, visibleKeyCount),
  );
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffsetPt.set(contentOffset.x);
    scheduleOnRN(setFirstKeyIndex, Math.round(contentOffset.x / keyWidthPt));
  });
  const visibleNoteRange = getVisibleNoteRange(firstKeyIndex, visibleKeyCount);
  // The first render mounts only the visible keys, so that the others do not delay the screen.
  const mountedNoteRange = useDeferredValue(MIDI_NOTE_RANGE, visibleNoteRange);

  const scrollToKey = useCallback(
    (keyOffset: number, isAnimated: boolean) =>
      scrollViewRef.current?.scrollTo({ x: keyOffset * keyWidthPt, animated: isAnimated }),
    [scrollViewRef, keyWidthPt],
  );

  useEffect(() => {
    scrollToKey(getOffsetForChange(scrollTarget, visibleKeyCount), !isMotionReduced);
  }, [scrollToKey, scrollTarget, visibleKeyCount, isMotionReduced]);

  /** A scroll that is requested before the keys are laid out stops at offset 0. */
  function handleContentSizeChange(): void {
    scrollToKey(getOffsetForChange({ previousNotes: [], notes }, visibleKeyCount), false);
  }

  /** A hidden tablet pane has a width of 0. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setWidthPt(layout.width);
  }

  return (
    <View onLayout={handleLayout}>
      <PianoOverview
        notes={notes}
        color={color}
        widthPt={widthPt}
        visibleKeyCount={visibleKeyCount}
        visibleNoteRange={visibleNoteRange}
        scrollOffsetPt={scrollOffsetPt}
        onScrollToKey={scrollToKey}
      />
      <View className="overflow-hidden rounded-lg bg-black py-0.5">
        <Animated.ScrollView
          ref={scrollViewRef}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onScroll={handleScroll}
          onContentSizeChange={handleContentSizeChange}
        >
          <View style={{ width: WHITE_KEY_COUNT * keyWidthPt, height: keyHeightPt }}>
            {listIntegers(mountedNoteRange).map((note) => (
              <PianoKey
                key={note}
                note={note}
                activeName={namesByNote.get(note)}
                activeColor={namesByNote.has(note) ? color : undefined}
                isVisible={isIntegerInRange(note, visibleNoteRange)}
                onPress={onPressKey}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
}
