import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Takes over Android's back button for as long as the caller is rendered. The latest listener
 * wins, so it listens once: a render must not move it ahead of a popup that has opened over it.
 */
export const useBackButton = (onPress: () => void): void => {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
