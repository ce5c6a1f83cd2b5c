import { create } from 'zustand';
import { localStack } from '../../riders/localStack';

export const PARTNER_MOODS = {
  normal: { label: 'Normal', behaviour: {} },
  slow: { label: 'Slow', behaviour: { delayMs: 6_000 } },
  silent: { label: 'Times out', behaviour: { delayMs: 10_000 } },
  failing: { label: 'Fails', behaviour: { fail: true } },
};

export type PartnerMood = keyof typeof PARTNER_MOODS;

export const EVERY_PARTNER = '';

interface Choices {
  partnerId: string;
  mood: PartnerMood;
  priceFactor: number;
  driver: 'auto' | 'manual' | 'never';
}

const USUAL: Choices = { partnerId: EVERY_PARTNER, mood: 'normal', priceFactor: 1, driver: 'auto' };

const STORAGE_KEY = 'preview.scenarios';

const useChoicesByRider = create<Record<string, Choices>>(() =>
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
);
useChoicesByRider.subscribe(all => localStorage.setItem(STORAGE_KEY, JSON.stringify(all)));

export const useChoices = (uid: string): Choices => useChoicesByRider(all => all[uid] ?? USUAL);

export const callPartners = async (method: string, path: string, body = {}): Promise<void> => {
  const response = await fetch(`http://${localStack.host}:${localStack.partnersPort}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The stand-in partners answered ${response.status}.`);
};

export const choose = (uid: string, choices: Choices): Promise<void> => {
  useChoicesByRider.setState({ [uid]: choices });
  const { partnerId, mood, ...forAll } = choices;
  const chosen = { ...forAll, ...PARTNER_MOODS[mood].behaviour };
  const scenario =
    partnerId === EVERY_PARTNER
      ? { all: chosen }
      : { all: forAll, partners: { [partnerId]: chosen } };
  return callPartners('PUT', `/scenarios/${uid}`, scenario);
};

/** The partners forget their scenarios when the stack restarts, and the browser does not. */
export const restoreChoices = async (uid: string): Promise<void> => {
  const saved = useChoicesByRider.getState()[uid];
  if (saved) await choose(uid, saved);
};

export const advanceRide = (uid: string): Promise<void> =>
  callPartners('POST', `/bookings/${uid}/advance`);
