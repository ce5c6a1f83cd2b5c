import { Linking } from 'react-native';
import { showToast } from '../components/ui';

/** Opens `url` in the phone's browser. */
export const openWebPage = (url: string): void =>
  void Linking.openURL(url).catch(() => showToast('We couldn’t open your browser.'));
