import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN = 700;

/** On a small phone, decoration gives way to what the rider has to see. */
export const useShortScreen = (): boolean => useWindowDimensions().height < SHORT_SCREEN;
