import type { AdapterNeeds } from '../partners/adapter';
import { ONDC_NEEDS } from '../partners/ondc/needs';

/** The adapters that a new partner may name. */
export const ADAPTER_NEEDS: AdapterNeeds[] = [ONDC_NEEDS];
