import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const TRANSITION_DURATION_MS = 600;

/** A radial gradient of `color`. Gradient stops cannot animate, so a vignette covers a plain fill. */
export function ClipBackdrop({ color }: { color: string }): ReactElement {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: TRANSITION_DURATION_MS }),
  }));

  return (
    <View className="absolute inset-0">
      {/* The inset keeps pixel rounding from exposing an edge of the fill. */}
      <View className="absolute inset-0.5">
        <Animated.View style={[StyleSheet.absoluteFill, fillStyle]} />
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="vignette">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.6} />
            <Stop offset={0.7} stopColor={colors.background} stopOpacity={0.88} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#vignette)" />
      </Svg>
    </View>
  );
}
