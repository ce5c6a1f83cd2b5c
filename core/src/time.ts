import * as z from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The largest `etaMin` that is accepted from a partner. An outstation trip can take days. */
export const MAX_ETA_MINUTES = 7 * 24 * 60;

/** UTC, as `toISOString` writes it, so that instants sort as text. */
export type IsoTime = string;

export const toIso = (epochMs: number): IsoTime => new Date(epochMs).toISOString();

export const isoTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => toIso(Date.parse(text)));
