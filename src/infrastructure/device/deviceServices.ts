import { openURL } from 'expo-linking';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Appearance, Share } from 'react-native';
import type { FirebaseHandles, Services } from '../services';
import { ConsentWebView } from './ConsentWebView';
import { location } from './location';
import { GoogleMap } from './map/GoogleMap';
import { notifications } from './notifications';
import { deleteSharedFiles, shareFile } from './shareFile';

/** Keeps the commas that pause before a masked number’s PIN, and no service code. */
const NOT_PART_OF_A_NUMBER = /[^\d+,]/g;

export const deviceServices: Omit<Services, keyof FirebaseHandles | 'providerCredential'> = {
  MapView: GoogleMap,
  ConsentPage: ConsentWebView,
  location,
  notifications,
  // No canOpenURL first: it can say no on phones that dial perfectly well.
  dial: async number => {
    await openURL(`tel:${number.replace(NOT_PART_OF_A_NUMBER, '')}`);
  },
  sms: {
    isAvailable: isAvailableAsync,
    compose: async (numbers, text) => {
      await sendSMSAsync(numbers, text);
    },
  },
  share: async message => {
    await Share.share({ message });
  },
  shareFile,
  deleteSharedFiles,
  setAppearance: choice => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
};
