import type { Quote, Replies, RequestOf, Trip } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';

export const bookRide = (request: RequestOf<'bookRide'>): Promise<Replies['bookRide']> =>
  callFunction('bookRide', request);

export const fetchPartnerQuotes = async (trip: Trip, partnerId: string): Promise<Quote[]> =>
  (await callFunction('getQuotes', { ...trip, partnerId })).quotes;
