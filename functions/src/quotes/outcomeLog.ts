import type { Partner, UnavailableReason } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import type { Search } from '../partners/adapter';
import type { PartnerAnswer } from './askPartner';

export interface TimedAnswer extends PartnerAnswer {
  partner: Partner;
  ms: number;
}

interface Outcome {
  partnerId: string;
  outcome: 'ok' | UnavailableReason;
  ms: number;
  offers: number;
  errorType?: string;
  errorCode?: string;
}

const systemErrorSchema = z.object({ code: z.string().regex(/^(E|UND_ERR_)[A-Z_]+$/) });

// Only an error's type and system code: partners echo the rider's stops in their messages.
const outcomeOf = ({ partner, ms, offers, unavailable, error }: TimedAnswer): Outcome => ({
  partnerId: partner.id,
  outcome: unavailable ?? 'ok',
  ms: Math.round(ms),
  offers: offers.length,
  errorType: error instanceof Error ? error.constructor.name : undefined,
  errorCode: error ? systemErrorSchema.safeParse(error).data?.code : undefined,
});

/** One entry for a comparison, which names neither the rider nor any place. */
export const logOutcomes = (search: Search, answers: readonly TimedAnswer[]): void =>
  logger.info('Partners answered', {
    requestId: search.id,
    rideType: search.trip.rideType,
    partners: answers.map(outcomeOf),
  });
