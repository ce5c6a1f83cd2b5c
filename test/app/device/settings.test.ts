import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { readSettings } from '../../../src/config/settings';
import { SAMPLE_SETTINGS, withSampleSettings } from './sampleSettings';

withSampleSettings();

test('takes the Google client of the platform it runs on, and needs no other', () => {
  delete process.env[`EXPO_PUBLIC_GOOGLE_${Platform.OS === 'ios' ? 'ANDROID' : 'IOS'}_CLIENT_ID`];

  expect(readSettings().signIn).toEqual({
    appId: 'com.example.kitna',
    googleClientId: `1-${Platform.OS}.apps.googleusercontent.com`,
    facebookAppId: '4242',
  });
});

test('forgives spaces around a pasted value', () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = ' kitna-example ';
  expect(readSettings().firebase.projectId).toBe('kitna-example');
});

test('names every missing, empty and malformed setting at once', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';
  process.env.EXPO_PUBLIC_APP_ID = 'com.example.my_app';
  process.env.EXPO_PUBLIC_FACEBOOK_APP_ID = 'fb4242';

  expect(readSettings).toThrow(
    [
      'EXPO_PUBLIC_FIREBASE_API_KEY is not set.',
      'EXPO_PUBLIC_FIREBASE_APP_ID is not set.',
      'EXPO_PUBLIC_APP_ID should look like com.kitna.app.',
      'EXPO_PUBLIC_FACEBOOK_APP_ID should look like 1234567890.',
    ].join('\n'),
  );
});

test('rejects a functions URL without https, which Firebase would read as a region', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = 'api.example.com';
  expect(readSettings).toThrow(
    'EXPO_PUBLIC_FUNCTIONS_URL should look like https://api.example.com.',
  );
});

test('.env.template lists exactly the settings that a build needs', () => {
  const listed = readFileSync('.env.template', 'utf8').match(/^\w+(?==)/gm);
  expect(listed).toEqual(Object.keys(SAMPLE_SETTINGS));
});
