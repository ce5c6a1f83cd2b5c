import { isUnfinished, type RideUpdate } from '@kitna/core';
import { vi } from 'vitest';
import {
  PartnerRefusal,
  type AdapterHost,
  type PartnerAdapter,
  type PartnerOffer,
} from '../../../functions/src/partners/adapter';
import { anOffer } from '../support/samples';

export const RAVI = { driver: { name: 'Ravi K.', plate: 'KA 01 AB 1234' }, otp: '0421' };
export const MEENA = { driver: { name: 'Meena S.', plate: 'KA 05 XY 9876' }, otp: '7788' };

/** A well-behaved partner, each of whose calls a test can replace. */
export const scriptedPartner = () => {
  const held = new Map<string, RideUpdate>();
  const offers: PartnerOffer[] = [anOffer({ fareMin: 200, fareMax: 200 })];
  const hosts: AdapterHost[] = [];

  const behaves = {
    book: async ({ rideId }) => {
      const update = held.get(rideId) ?? { status: 'searching', partnerRideId: `P-${held.size}` };
      held.set(rideId, update);
      return { outcome: 'booked', update };
    },
    follow: async ({ rideId }) => held.get(rideId) ?? null,
    cancel: async ({ rideId }) => {
      const status = held.get(rideId)?.status;
      if (status === 'on_trip' || status === 'completed') throw new PartnerRefusal();
      if (status && isUnfinished({ status })) held.set(rideId, { status: 'cancelled' });
      return { outcome: 'cancelled' };
    },
  } satisfies Partial<PartnerAdapter>;

  const adapter = {
    quote: vi.fn<PartnerAdapter['quote']>(async () => offers),
    book: vi.fn<PartnerAdapter['book']>(behaves.book),
    follow: vi.fn<PartnerAdapter['follow']>(behaves.follow),
    cancel: vi.fn<PartnerAdapter['cancel']>(behaves.cancel),
    cancellationFee: vi.fn<PartnerAdapter['cancellationFee']>(async () => 0),
    rate: vi.fn<Required<PartnerAdapter>['rate']>(async () => {}),
    acceptsNote: false as boolean,
    link: {
      consentUrl: (_partner, link) => `https://partner.example/?${new URLSearchParams(link)}`,
      exchangeCode: vi.fn(async (_call: unknown, code: string) => `token-for-${code}`),
      revokeToken: vi.fn(async (_call: unknown, _token: string) => {}),
    },
    endpoints: host => {
      hosts.push(host);
      return {};
    },
  } satisfies PartnerAdapter;

  const push: AdapterHost['pushUpdate'] = async (...news) => hosts[0]?.pushUpdate(...news);
  return { adapter, behaves, held, offers, push };
};

export const unanswered = (): Promise<never> => Promise.reject(new Error('No answer'));
