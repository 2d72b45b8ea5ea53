import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { TOUR_CLIPS } from './tourClips';

const SWIPE_DISTANCE_PT = 24;

interface ClipNavigation {
  clipIndex: number;
  /** Ignores an index outside `TOUR_CLIPS`. */
  showClip: (clipIndex: number) => void;
  swipeGesture: PanGesture;
}

/** Also makes the Android back button show the previous clip. */
export function useClipNavigation(): ClipNavigation {
  const [clipIndex, setClipIndex] = useState(0);

  const showClip = useCallback((nextIndex: number) => {
    if (nextIndex < 0 || nextIndex >= TOUR_CLIPS.length) return;
    setClipIndex(nextIndex);
    // The screen reader's focus stays on the Next button.
    const { title, caption } = TOUR_CLIPS[nextIndex];
    AccessibilityInfo.announceForAccessibility(`${title}. ${caption}`);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android' || clipIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      showClip(clipIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [clipIndex, showClip]);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE_PT, SWIPE_DISTANCE_PT])
    .failOffsetY([-SWIPE_DISTANCE_PT, SWIPE_DISTANCE_PT])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) showClip(clipIndex - Math.sign(translationX));
    });

  return { clipIndex, showClip, swipeGesture };
}
