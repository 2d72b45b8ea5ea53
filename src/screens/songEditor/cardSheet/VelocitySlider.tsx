import Slider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../hooks/useTheme';
import { VELOCITY_RANGE } from '../../../types/limits';

// Slider does not accept className.
const SLIDER_STYLE = { flex: 1, height: 44 };

interface VelocitySliderProps {
  velocity: number;
  /** Called once per drag, when it ends. */
  onChange: (velocity: number) => void;
}

export function VelocitySlider({ velocity, onChange }: VelocitySliderProps): ReactElement {
  const { colors } = useTheme();
  const [draggedVelocity, setDraggedVelocity] = useState<number | null>(null);
  // A ref, because the start of a drag and its first value can arrive before the next render.
  const isDraggingRef = useRef(false);

  function startDrag(): void {
    isDraggingRef.current = true;
  }

  /** A screen reader changes the value without starting or ending a drag. */
  function changeValue(value: number): void {
    if (isDraggingRef.current) setDraggedVelocity(value);
    else if (value !== velocity) onChange(value);
  }

  function endDrag(value: number): void {
    isDraggingRef.current = false;
    setDraggedVelocity(null);
    onChange(value);
  }

  return (
    <View className="flex-row items-center gap-2">
      <AppText aria-hidden variant="caption" tone="secondary">
        Soft
      </AppText>
      <Slider
        accessibilityLabel="Velocity"
        accessibilityValue={{ ...VELOCITY_RANGE, now: velocity }}
        value={velocity}
        minimumValue={VELOCITY_RANGE.min}
        maximumValue={VELOCITY_RANGE.max}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.secondary}
        thumbTintColor={colors.accent}
        onSlidingStart={startDrag}
        onValueChange={changeValue}
        onSlidingComplete={endDrag}
        style={SLIDER_STYLE}
      />
      <AppText aria-hidden variant="caption" tone="secondary">
        Loud
      </AppText>
      <AppText aria-hidden variant="control" className="min-w-8 text-right">
        {draggedVelocity ?? velocity}
      </AppText>
    </View>
  );
}
