import { useWindowDimensions } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '@app/theme/metrics';

/** Returns the factor by which a fixed height must grow to fit `isCompact` text. */
export function useFixedLayoutScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), FIXED_LAYOUT_FONT_SCALE);
}
