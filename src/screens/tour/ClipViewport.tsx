import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ClipBackdrop } from './ClipBackdrop';
import { useIsTablet } from '../../hooks/useIsTablet';

const PHONE_CONTENT_WIDTH_PT = 350;
const TABLET_CONTENT_WIDTH_PT = 600;
const MARGIN_PT = 16;

interface ClipViewportProps {
  backdropColor: string;
  children: ReactNode;
}

/** Scales `children` down to fit, and hides them from touches and screen readers. */
export function ClipViewport({ backdropColor, children }: ClipViewportProps): ReactElement {
  const contentWidth = useIsTablet() ? TABLET_CONTENT_WIDTH_PT : PHONE_CONTENT_WIDTH_PT;
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const scale = Math.min(
    1,
    viewportSize.width / (contentWidth + 2 * MARGIN_PT),
    viewportSize.height / (contentHeight + 2 * MARGIN_PT),
  );

  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      className="min-h-[220px] flex-1 items-center justify-center overflow-hidden"
    >
      <ClipBackdrop color={backdropColor} />
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        className="absolute"
        style={{ width: contentWidth, transform: [{ scale }] }}
      >
        {children}
      </View>
    </View>
  );
}
