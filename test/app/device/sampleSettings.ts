export const SAMPLE_SETTINGS = {
  EXPO_PUBLIC_APP_ID: 'com.example.kitna',
  EXPO_PUBLIC_FIREBASE_API_KEY: `AIza${'x'.repeat(35)}`,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-example',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:1:web:a',
  EXPO_PUBLIC_FUNCTIONS_URL: '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: '1-android.apps.googleusercontent.com',
  EXPO_PUBLIC_FACEBOOK_APP_ID: '4242',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};

/** Each test starts from a complete .env. */
export const withSampleSettings = (): void =>
  beforeEach(() => {
    Object.assign(process.env, SAMPLE_SETTINGS);
  });
