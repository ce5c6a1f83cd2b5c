import { ADAPTER_NAME } from '../../functions/src/partners/ondc/protocol';
import { profileOf } from '../partners/roster';
import { sellers } from './sellers';

/** The sellers as Kitna's partners. */
export const ONDC_PARTNERS = [...sellers.values()].map(({ partnerId, subscriberId }) => ({
  ...profileOf(partnerId),
  active: true,
  adapter: ADAPTER_NAME,
  externalId: subscriberId,
}));
