import { useIsFocused } from '@react-navigation/native';
import { useInForeground } from '../../infrastructure/foreground';

/** The calling screen is the one on top, and the app is in front. */
export const useWatched = (): boolean => {
  const inForeground = useInForeground();
  return useIsFocused() && inForeground;
};
