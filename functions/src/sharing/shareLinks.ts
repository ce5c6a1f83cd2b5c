import { randomBytes } from 'node:crypto';
import { HOUR_MS, isUnfinished, mayBeInVehicle, type IsoTime, type Ride } from '@kitna/core';
import * as z from 'zod';
import { collectionAt, type Collection } from '../platform/firestore';

/** `shareLinks/{token}`. It stores no expiry: that is worked out from the ride on each read. */
interface ShareLink {
  token: string;
  userId: string;
  rideId: string;
  createdAt: IsoTime;
}

export const shareLinks = (): Collection<ShareLink> => collectionAt('shareLinks');

/** 128 random bits, in hex because messaging apps cut a trailing `-` or `_` off a link. */
export const newToken = (): string => randomBytes(16).toString('hex');

export const tokenSchema = z.string().regex(/^[0-9a-f]{32}$/);

const OPEN_AFTER_END_MS = HOUR_MS;

export const isShareable = (ride: Ride, now: number): boolean =>
  isUnfinished(ride) ||
  mayBeInVehicle(ride, now) ||
  now <= Date.parse(ride.endedAt ?? ride.updatedAt) + OPEN_AFTER_END_MS;
