import type { Point } from '@kitna/core';
import type { Auth, AuthCredential } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { MapViewProps } from './mapView';
import type { Unsubscribe } from './subscriptions';

export type SignInProvider = 'google' | 'facebook';

/** After `denied` the app may ask again; after `blocked` only the phone's settings can allow it. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Fix extends Point {
  /** The signal is poor, or the rider allows only an approximate location. */
  approx?: boolean;
}

export interface LocationService {
  permission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** On Android, prompts to turn location services on if they are off. False if declined. */
  enableGps: () => Promise<boolean>;
  /** May reject, or never settle. */
  position: () => Promise<Fix>;
  openSettings: () => Promise<void>;
}

/** After `blocked`, only the phone's settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  id: string;
  /** Epoch milliseconds by the phone's own clock, which may differ from the server's. */
  deviceTime: number;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Cancels every other notification. One whose time has passed is kept, but never added. */
  setPending: (notifications: LocalNotification[]) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** Passes the `data` of each tapped notification, including the one that launched the app. */
  subscribeToTaps: (onTap: (data: unknown) => void) => Unsubscribe;
}

/** The page fills its parent. */
export interface ConsentPageProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** What an entry point hands to `App`: Firebase, and the things that only a phone has. */
export interface Services extends FirebaseHandles {
  MapView: ComponentType<MapViewProps>;
  ConsentPage: ComponentType<ConsentPageProps>;
  /** Null when the rider backs out. */
  providerCredential: (provider: SignInProvider) => Promise<AuthCredential | null>;
  location: LocationService;
  notifications: NotificationService;
  dial: (number: string) => Promise<void>;
  sms: {
    isAvailable: () => Promise<boolean>;
    compose: (numbers: string[], text: string) => Promise<void>;
  };
  share: (text: string) => Promise<void>;
  /** Opens the share sheet with `file`, encoded as UTF-8. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left on the phone. */
  deleteSharedFiles: () => Promise<void>;
  /** Colours what the phone draws for the app: sheets, menus, scroll bars and the keyboard. */
  setAppearance: (choice: 'light' | 'dark' | 'system') => void;
}

let provided: Services | undefined;

export const provideServices = (services: Services): void => {
  provided = services;
};

export const getServices = (): Services => {
  if (!provided) throw new Error('getServices() was called before provideServices().');
  return provided;
};
