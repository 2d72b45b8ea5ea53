import { useWindowDimensions } from 'react-native';

/** Above this scale, three plans do not fit side by side or below the scrolling content. */
const MAX_COMPACT_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
