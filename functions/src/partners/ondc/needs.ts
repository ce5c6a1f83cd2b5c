import type { AdapterNeeds } from '../adapter';
import { ADAPTER_NAME } from './protocol';

export const ONDC_NEEDS: AdapterNeeds = {
  name: ADAPTER_NAME,
  rideTypes: ['cab', 'auto', 'rental'],
  links: false,
  externalId: 'bpp_id',
};
