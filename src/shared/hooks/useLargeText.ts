import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns true when the font scale is too large for side-by-side layouts. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > LARGE_FONT_SCALE;
