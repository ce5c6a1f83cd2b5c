import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns true when the window is shorter than `MIN_REGULAR_HEIGHT` points. */
export const useShortScreen = (): boolean => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
