import { PartnerRefusal } from '../adapter';

/** What a partner's `adapter` field says, and the name of the function that sellers call. */
export const ADAPTER_NAME = 'ondc';

export const DOMAIN = 'ONDC:TRV10';
export const VERSION = '2.0.1';

export type Action =
  'search' | 'select' | 'init' | 'confirm' | 'status' | 'track' | 'cancel' | 'rating';

/** One search and the ride that may come of it. */
export interface Transaction {
  transactionId: string;
  /** Such as `std:080`. */
  cityCode: string;
}

/** What a seller calls the parts of an order. Any of them may change from one step to the next. */
export interface OrderIds {
  providerId: string;
  itemId: string;
  fulfillmentId: string;
  paymentId?: string;
  orderId?: string;
}

export interface Vehicle {
  category: 'CAB' | 'AUTO_RICKSHAW';
  variant?: string;
}

export const ERROR_CODES = {
  badSignature: '20001',
  badCallback: '20000',
  noSuchOrder: '30018',
  retry: '31001',
  noDriver: '90203',
} as const;

/** A NACK, or an error sent in place of an answer. */
export class SellerRefusal extends PartnerRefusal {
  constructor(readonly code: string) {
    super(`Refused with ONDC error ${code}`);
  }
}

/** Retry, invalid signature and stale request. None of them is a decision about the order. */
const TRANSIENT_ERROR_CODES = [ERROR_CODES.retry, '30016', '30022'];

export const createSellerError = (code: string): Error =>
  TRANSIENT_ERROR_CODES.includes(code)
    ? new Error(`Failed with ONDC error ${code}`)
    : new SellerRefusal(code);
