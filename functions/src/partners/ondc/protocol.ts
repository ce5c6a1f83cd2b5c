import * as z from 'zod';
import { PartnerRefusal } from '../adapter';

/** What a partner's `adapter` field says, and the name of the function that sellers call. */
export const ADAPTER_NAME = 'ondc';

export const DOMAIN = 'ONDC:TRV10';
export const VERSION = '2.1.0';

export type Action =
  | 'search'
  | 'select'
  | 'init'
  | 'confirm'
  | 'status'
  | 'track'
  | 'cancel'
  | 'rating'
  | 'issue'
  | 'issue_status';

/** One search and the ride that may come of it. */
export const transactionSchema = z.object({
  transactionId: z.string(),
  /** Such as `std:080`. */
  cityCode: z.string(),
});
export type Transaction = z.infer<typeof transactionSchema>;

/** A seller's ids for the parts of an order. Any of them may change from one step to the next. */
export const orderIdsSchema = z.object({
  providerId: z.string(),
  itemId: z.string(),
  fulfillmentId: z.string(),
  paymentId: z.string().optional(),
  orderId: z.string().optional(),
});
export type OrderIds = z.infer<typeof orderIdsSchema>;

export const vehicleSchema = z.object({
  category: z.enum(['CAB', 'AUTO_RICKSHAW']),
  /** Exactly as the seller sent it, because a seller may refuse any other value. */
  variant: z.string().optional(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** How many of one add-on extend a rental's package. */
export const selectedAddOnSchema = z.object({ id: z.string(), count: z.number() });
export type SelectedAddOn = z.infer<typeof selectedAddOnSchema>;

/** In rupees, as the seller stated it. Kitna checks the amounts outside the adapter. */
export const statedFareSchema = z.object({ fareMin: z.number(), fareMax: z.number() });

/** The values of a tag group, by code. */
export const tagValuesSchema = z.record(z.string(), z.string());
export type TagValues = z.infer<typeof tagValuesSchema>;

export const ERROR_CODES = {
  badSignatureAtGateway: '10001',
  badSignature: '20001',
  badCallback: '20000',
  badSignatureAtSeller: '30016',
  noSuchOrder: '30018',
  staleRequest: '30022',
  retry: '31001',
  noDriver: '90203',
} as const;

/** Some sellers use words or HTTP statuses as error codes. */
const ERROR_CODE_ALIASES = new Map<string, string>([
  ['BOOKING_NOT_FOUND', ERROR_CODES.noSuchOrder],
  ['BOOKING_DOES_NOT_EXIST', ERROR_CODES.noSuchOrder],
  ['404', ERROR_CODES.noSuchOrder],
  ['INTERNAL_ERROR', ERROR_CODES.retry],
  ['500', ERROR_CODES.retry],
]);

export const normalizeErrorCode = (code: string): string => ERROR_CODE_ALIASES.get(code) ?? code;

/** A NACK, or an error sent in place of an answer. */
export class SellerRefusal extends PartnerRefusal {
  constructor(readonly code: string) {
    super(`Refused with ONDC error ${code}`);
  }
}

/** None of these is a decision about the trip or the order. */
const TRANSIENT_ERROR_CODES: string[] = [
  ERROR_CODES.retry,
  ERROR_CODES.badSignatureAtGateway,
  ERROR_CODES.badSignatureAtSeller,
  ERROR_CODES.staleRequest,
];

export const createSellerError = (code: string): Error =>
  TRANSIENT_ERROR_CODES.includes(code)
    ? new Error(`Failed with ONDC error ${code}`)
    : new SellerRefusal(code);
