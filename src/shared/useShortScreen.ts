import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN = 700;

/** On a small phone, decoration gives way to what the rider has to see. */
export const useShortScreen = (): boolean => useSafeAreaFrame().height < SHORT_SCREEN;
