import { useIsFocused } from '@react-navigation/native';
import { useInForeground } from '../../infrastructure/foreground';

/** Returns true while the calling screen is focused and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const inForeground = useInForeground();
  return useIsFocused() && inForeground;
};
