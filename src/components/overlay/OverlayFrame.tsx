import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const OVERLAY_TRANSITION_MS = 180;

interface OverlayFrameProps {
  isTopmost: boolean;
  onClose: () => void;
  onBackdropPress: () => void;
  children: ReactNode;
}

/** A backdrop, and an area for `children` that ends above the keyboard. */
export function OverlayFrame({
  isTopmost,
  onClose,
  onBackdropPress,
  children,
}: OverlayFrameProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 overflow-hidden"
    >
      <Animated.View
        entering={FadeIn.duration(OVERLAY_TRANSITION_MS)}
        exiting={FadeOut.duration(OVERLAY_TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          testID="overlay-backdrop"
          onPress={() => onBackdropPress()}
          className="flex-1 bg-black/60"
        />
      </Animated.View>
      {/* The offset puts the bottom inset of `children` behind the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        className="flex-1"
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
