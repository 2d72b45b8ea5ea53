import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 900;

/** Draws one tap when it mounts: a circle that expands and fades. */
export function TouchIndicator(): ReactElement {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 0.9, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.55, 1.18]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <Animated.View style={style}>
      <View className="h-11 w-11 rounded-full border-2 border-primary bg-primary/30 tablet:h-[52px] tablet:w-[52px]" />
    </Animated.View>
  );
}
