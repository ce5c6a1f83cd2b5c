import type { Outcome } from '../partners/actions';
import { simulate } from './deals';
import type { Seller } from './sellers';

/** A request that gets no callback. With `how: 'refused'` it gets a NACK that carries `code`. */
export class Failure extends Error {
  constructor(
    readonly how: Exclude<Outcome, object>,
    readonly code?: string,
  ) {
    super(code ?? how);
  }
}

const ERROR_CODES = {
  badRequest: { numeric: '30000', word: 'INVALID_REQUEST' },
  noSuchItem: { numeric: '30004', word: 'QUOTE_EXPIRED' },
  noSuchOrder: { numeric: '30018', word: 'BOOKING_NOT_FOUND' },
  cannotCancel: { numeric: '50001', word: 'BOOKING_INVALID_STATUS' },
  notServed: { numeric: '90201', word: 'RIDE_NOT_SERVICEABLE' },
  noTracking: { numeric: '90202', word: 'INVALID_REQUEST' },
};

export const createNack = ({ habits }: Seller, reason: keyof typeof ERROR_CODES): Failure =>
  new Failure(
    'refused',
    ERROR_CODES[reason][habits.has('usesWordErrorCodes') ? 'word' : 'numeric'],
  );

/** Runs the shared simulation, and throws the failure that the rider's scenario asks for. */
export const simulateOrThrow = (...call: Parameters<typeof simulate>): void => {
  const outcome = simulate(...call);
  if (typeof outcome === 'string') throw new Failure(outcome);
};
