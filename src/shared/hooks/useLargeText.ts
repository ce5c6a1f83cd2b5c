import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** The rider's text size is too large for things to stand side by side. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > LARGE_FONT_SCALE;
