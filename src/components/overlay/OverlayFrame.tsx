import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

export const OVERLAY_TRANSITION_MS = 180;

interface OverlayFrameProps {
  isTopmost: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A backdrop, and an area for `children` that ends above the keyboard. */
export function OverlayFrame({ isTopmost, onClose, children }: OverlayFrameProps): ReactElement {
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
          onPress={() => onClose()}
          className="flex-1 bg-black/60"
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
