import type { RideType } from '@kitna/core';
import { ADAPTER_NAME } from '../partners/ondc/protocol';

export interface AdapterNeeds {
  name: string;
  rideTypes: RideType[];
  links: boolean;
  /** What its protocol calls the id that every partner must have, if there is one. */
  externalId?: string;
}

/** The adapters that a partner may name. A partner that does not fit its own would never quote. */
export const ADAPTER_NEEDS: AdapterNeeds[] = [
  { name: ADAPTER_NAME, rideTypes: ['cab', 'auto'], links: false, externalId: 'bpp_id' },
];
