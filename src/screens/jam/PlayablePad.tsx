import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { getPadAccessibilityProps } from './padAccessibility';
import { createPadGesture } from './padGesture';
import type { PadActions } from './usePadActions';
import { PadFace } from '../../components/pad/PadFace';
import type { PalettePad } from '../../hooks/usePalette';
import { useSettings } from '../../hooks/useStores';

interface PlayablePadProps {
  pad: PalettePad;
  actions: PadActions;
  onEdit: () => void;
}

export function PlayablePad({ pad, actions, onEdit }: PlayablePadProps): ReactElement {
  const isSustainEnabled = useSettings((state) => state.isSustainEnabled);
  const padHeight = useSharedValue(1);
  const isPressed = useSharedValue(false);
  const highlightOpacity = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  // A page change unmounts a held pad, which then gets no touch-up.
  useEffect(() => () => actions.releasePad(pad.id), [actions, pad.id]);

  const testId = `pad-${pad.slot}`;
  const gesture = createPadGesture({
    testId,
    padHeight,
    isPressed,
    highlightOpacity,
    isLongPressEnabled: !isSustainEnabled,
    onPress: (touch) => actions.pressPad(pad, touch),
    onRelease: () => actions.releasePad(pad.id),
    onCancel: () => actions.cancelPad(pad.id),
    onLongPress: onEdit,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getPadAccessibilityProps(() => actions.triggerPad(pad), onEdit)}
        accessible
        role="button"
        aria-label={`${pad.voicing.name} pad`}
        testID={testId}
        collapsable={false}
        onLayout={(event) => padHeight.set(event.nativeEvent.layout.height)}
        className="flex-1"
      >
        <PadFace voicing={pad.voicing} color={pad.color} />
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, highlightStyle]}>
          <PadFace voicing={pad.voicing} color={pad.color} isHighlighted />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
