import { urlOf } from '../../dev/stack/address';
import { testStack } from './address';
import { signUpRider, type TestRider } from './rider';

export interface BrowserRider extends TestRider {
  /** Opens the app with this rider in the sign-in chooser. */
  url: string;
}

/** A rider with a known uid and no User record yet, as before a first sign-in. */
export const createBrowserRider = async (name = 'Tara Menon'): Promise<BrowserRider> => {
  const rider = await signUpRider({ name, ensureUser: false });
  const query = new URLSearchParams({ rider: rider.email, name });
  return { ...rider, url: `${urlOf(testStack, 'web')}/?${query}` };
};
