import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getBeatDurationMs } from '../../../music/timing';

interface PlayheadLineProps {
  beatIndex: number;
  /** The number of beats that the parent's width represents. */
  beatCount: number;
  tempo: number;
}

/** Moves across its parent from the start of `beatIndex` to its end. */
export function PlayheadLine({ beatIndex, beatCount, tempo }: PlayheadLineProps): ReactElement {
  const positionBeats = useSharedValue(beatIndex);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${(100 * positionBeats.get()) / beatCount}%`,
  }));

  useEffect(() => {
    positionBeats.set(beatIndex);
    positionBeats.set(
      withTiming(beatIndex + 1, { duration: getBeatDurationMs(tempo), easing: Easing.linear }),
    );
  }, [positionBeats, beatIndex, tempo]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, positionStyle]}>
      <View className="-my-1 w-0.5 flex-1 rounded-full bg-accent" />
    </Animated.View>
  );
}
