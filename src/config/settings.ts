import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import * as z from 'zod';

export interface SignInSettings {
  appId: string;
  googleClientId: string;
  facebookAppId: string;
}

interface Settings {
  firebase: FirebaseOptions;
  /** The load balancer in front of the functions, if the deployment has one. */
  functionsUrl?: string;
  signIn: SignInSettings;
}

const setting = (name: string, shape: RegExp, example: string): z.ZodString =>
  z
    .string(`${name} is not set.`)
    .trim()
    .min(1, { error: `${name} is not set.`, abort: true })
    .regex(shape, `${name} should look like ${example}.`);

const settingsSchema = z.object({
  firebase: z.object({
    apiKey: setting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      /^AIza[\w-]{35}$/,
      'AIza and 35 more characters',
    ),
    projectId: setting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      /^[a-z][a-z\d-]{4,28}[a-z\d]$/,
      'kitna-1a2b3',
    ),
    appId: setting('EXPO_PUBLIC_FIREBASE_APP_ID', /^\d+:\d+:web:\w+$/, '1:123456:web:1a2b3c'),
  }),
  functionsUrl: setting(
    'EXPO_PUBLIC_FUNCTIONS_URL',
    /^https:\/\/[a-z\d.-]+\/?$/i,
    'https://api.example.com',
  ).optional(),
  signIn: z.object({
    // Also a URL scheme, which rules out capitals and underscores.
    appId: setting('EXPO_PUBLIC_APP_ID', /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'com.kitna.app'),
    googleClientId: setting(
      `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`,
      /^[\w-]+\.apps\.googleusercontent\.com$/,
      '123-abc.apps.googleusercontent.com',
    ),
    facebookAppId: setting('EXPO_PUBLIC_FACEBOOK_APP_ID', /^\d+$/, '1234567890'),
  }),
});

/** Throws, naming every wrong setting. Expo fills in only the names that are written out in full. */
export const readSettings = (): Settings => {
  const { data, error } = settingsSchema.safeParse({
    firebase: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL || undefined,
    signIn: {
      appId: process.env.EXPO_PUBLIC_APP_ID,
      googleClientId: Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      }),
      facebookAppId: process.env.EXPO_PUBLIC_FACEBOOK_APP_ID,
    },
  });
  if (!error) return data;
  const faults = error.issues.map(({ message }) => message);
  throw new Error(['Kitna cannot start. Check .env against .env.template.', ...faults].join('\n'));
};
