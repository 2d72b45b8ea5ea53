import { useWindowDimensions } from 'react-native';

import { isTabletSize } from '../theme/layout';

/** For computed layout. Static sizes use the `tablet:` class prefix. */
export function useIsTablet(): boolean {
  return isTabletSize(useWindowDimensions());
}
