import { type ReactElement, useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';

/** Longer than the opening animation: screen readers do not focus an element that is off screen. */
const FOCUS_DELAY_MS = 400;

interface OverlayTitleProps {
  title: string;
  numberOfLines?: number;
}

/** The heading of a sheet or dialog. It takes the screen reader's focus when the overlay opens. */
export function OverlayTitle({ title, numberOfLines }: OverlayTitleProps): ReactElement {
  const { device } = useServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) device.setScreenReaderFocus(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return (
    <AppText
      ref={titleRef}
      accessible
      role="heading"
      variant="heading"
      numberOfLines={numberOfLines}
    >
      {title}
    </AppText>
  );
}
