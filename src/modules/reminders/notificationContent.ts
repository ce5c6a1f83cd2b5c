import {
  formatClock,
  startOf,
  stopTitle,
  type CommuteDeparture,
  type Reminder,
  type Ride,
} from '@kitna/core';
import * as z from 'zod';
import type { LocalNotification } from '../../infrastructure/services';
import { formatDepartureTitle } from '../commutes';

/** Holds no place, so that a tap always opens the rider's current data. */
export const reminderPayloadSchema = z.union([
  z.object({ riderId: z.string(), rideId: z.string() }),
  z.object({
    riderId: z.string(),
    commuteCreatedAt: z.string(),
    isReturn: z.boolean(),
    departureTime: z.number(),
  }),
]);
export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;

type NotificationContent = Omit<LocalNotification, 'deviceTime'> & { data: ReminderPayload };

const createCommuteContent = (
  departure: CommuteDeparture,
  riderId: string,
  isLast: boolean,
): NotificationContent => {
  const { commute, leg, time: departureTime } = departure;
  return {
    id: `commute-${commute.id}-${departureTime}`,
    title: formatDepartureTitle(departure),
    body: isLast
      ? 'This is your last commute reminder until you open Kitna. Tap to compare fares.'
      : `Tap to compare cab and auto fares from ${leg.from.label}.`,
    data: { riderId, commuteCreatedAt: commute.createdAt, isReturn: leg.isReturn, departureTime },
  };
};

const createRideContent = (ride: Ride, riderId: string): NotificationContent => ({
  id: `ride-${ride.id}`,
  title: `Your ${ride.partnerName} ride is at ${formatClock(startOf(ride))}`,
  body: `Pickup at ${stopTitle(ride.trip.pickup)}. Tap to check on it.`,
  data: { riderId, rideId: ride.id },
});

/** The last commute reminder says so, because only a running app can schedule more. */
export const createNotifications = (
  reminders: Reminder[],
  riderId: string,
  clockOffsetMs: number,
): LocalNotification[] => {
  const lastCommuteReminder = reminders.findLast(reminder => 'departure' in reminder);
  return reminders.map(reminder => ({
    ...('ride' in reminder
      ? createRideContent(reminder.ride, riderId)
      : createCommuteContent(reminder.departure, riderId, reminder === lastCommuteReminder)),
    deviceTime: reminder.time - clockOffsetMs,
  }));
};
