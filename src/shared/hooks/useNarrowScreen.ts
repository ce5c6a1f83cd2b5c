import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true when the window is narrower than `MIN_REGULAR_WIDTH` points. */
export const useNarrowScreen = (): boolean => useWindowDimensions().width < MIN_REGULAR_WIDTH;
