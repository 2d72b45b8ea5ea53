import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { PianoKey } from './PianoKey';
import { PianoOverview } from './PianoOverview';
import { getOffsetForChange, getVisibleKeyCount, WHITE_KEY_COUNT } from './pianoViewport';
import { spellNotes } from '../../../music/chords/analyzeNotes';
import type { NoteChange } from '../../../music/voicingDraft';
import { MIDI_NOTE_RANGE } from '../../../types/limits';
import { listIntegers } from '../../../utils/numbers';

const ALL_NOTES = listIntegers(MIDI_NOTE_RANGE);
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
  const scrollOffsetPt = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffsetPt.set(event.contentOffset.x);
  });
  const [widthPt, setWidthPt] = useState(windowSize.width);

  const visibleKeyCount = getVisibleKeyCount(widthPt);
  const keyWidthPt = widthPt / visibleKeyCount;
  const keyHeightPt = Math.round(windowSize.height * WINDOW_HEIGHT_FRACTION);
  const namesByNote = spellNotes(notes);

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

  return (
    <View onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}>
      <PianoOverview
        notes={notes}
        color={color}
        widthPt={widthPt}
        visibleKeyCount={visibleKeyCount}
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
            {ALL_NOTES.map((note) => (
              <PianoKey
                key={note}
                note={note}
                activeName={namesByNote.get(note)}
                activeColor={namesByNote.has(note) ? color : undefined}
                onPress={onPressKey}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
}
