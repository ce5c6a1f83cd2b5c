import * as z from 'zod';
import type { LocationPermission, LocationService } from '../../../src/infrastructure/services';
import { ask } from '../../riders/question';
import { gpsIsSilent, riderPosition } from '../query';
import { bringAppToFront, sendAppToBackground } from './appState';

const STORAGE_KEY = 'preview.locationPermission';

const answerSchema = z.enum(['undetermined', 'granted', 'blocked']).catch('undetermined');

const remembered = (): LocationPermission => answerSchema.parse(localStorage.getItem(STORAGE_KEY));

const askAndRemember = async (title: string, message: string): Promise<LocationPermission> => {
  const answer = await ask<LocationPermission>({
    title,
    message,
    choices: [
      { label: 'Allow', value: 'granted' },
      { label: "Don't allow", value: 'blocked' },
    ],
  });
  localStorage.setItem(STORAGE_KEY, answer);
  return answer;
};

/** Like an iPhone, it asks once; after that only Settings changes the answer. */
export const location: LocationService = {
  permission: async () => remembered(),
  requestPermission: async () =>
    remembered() === 'undetermined'
      ? askAndRemember('Let Kitna use your location?', 'This preview uses a made-up position.')
      : remembered(),
  enableGps: async () => true,
  position: async () => {
    if (remembered() !== 'granted') throw new Error('Location is not allowed.');
    return gpsIsSilent() ? new Promise<never>(() => {}) : riderPosition();
  },
  openSettings: async () => {
    sendAppToBackground();
    void askAndRemember('Settings', 'Location access for Kitna').then(bringAppToFront);
  },
};
