import { HOUR_MS } from '@kitna/core';
import * as z from 'zod';

const delaySchema = z.number().min(0).max(HOUR_MS);

const behaviourSchema = z
  .strictObject({
    /** Before quotes and nearby vehicles. */
    delayMs: delaySchema,
    /** Every call breaks (`true`), is turned down, or gets an answer that is not JSON. */
    fail: z.literal([true, false, 'refuse', 'rubbish']),
    priceFactor: z.number().positive(),
    /** Multiplies the fare at the moment of booking, after every earlier price check. */
    confirmPriceFactor: z.number().positive(),
    driver: z.enum(['auto', 'manual', 'never']),
    /** How long a ride takes from booking to completion when the driver is `auto`. */
    rideMinutes: z.number().positive(),
    /** A driver's OTP is stated while the partner searches, and never with the driver. */
    otpBeforeDriver: z.boolean(),
    /** Passed through unchecked, so that tests can send bad ones. */
    quotes: z.array(z.unknown()),
    /** Null: the partner will not say. */
    cancelFee: z.number().min(0).nullable(),
    /** Cancelling breaks (`true`) or is turned down. */
    failCancel: z.literal([true, false, 'refuse']),
    booking: z.enum(['lost_reply', 'refused']),
    /** The booking is made at once, and only its reply is late. */
    bookDelayMs: delaySchema,
    /** `booking` still honours the token for quotes. */
    refuseToken: z.literal([true, false, 'booking']),
    /** Calls about a booked ride get no answer. */
    silent: z.boolean(),
    /** Only ONDC sellers read this. */
    ondc: z
      .strictObject({
        /** Rupees that `on_select` adds to the fare in the catalog. */
        selectSurcharge: z.int().positive(),
        confirm: z.enum(['with_driver', 'no_driver']),
        /** `refused` is a NACK, and `unanswered` is an ACK that no callback follows. */
        status: z.enum(['refused', 'unanswered']),
        track: z.enum(['refused', 'unanswered']),
      })
      .partial(),
  })
  .partial();
export type Behaviour = z.infer<typeof behaviourSchema>;

export const scenarioSchema = z
  .strictObject({ all: behaviourSchema, partners: z.record(z.string(), behaviourSchema) })
  .partial();
export type Scenario = z.infer<typeof scenarioSchema>;

const scenarios = new Map<string, Scenario>();

export const setScenario = (riderId: string, scenario: Scenario): void => {
  scenarios.set(riderId, scenario);
};

export const scenarioOf = (riderId: string): Scenario => scenarios.get(riderId) ?? {};

/** A partner's own entry replaces `all`. */
export const behaviourOf = (riderId: string, partnerId: string): Behaviour => {
  const { all, partners } = scenarioOf(riderId);
  return partners?.[partnerId] ?? all ?? {};
};
