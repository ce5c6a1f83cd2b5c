import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as the caller is rendered. */
export const useBackButton = (onPress: () => void): void =>
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => backButton.remove();
  }, [onPress]);
