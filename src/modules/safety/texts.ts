import {
  formatClock,
  mapsLink,
  type IsoTime,
  type Point,
  type Ride,
  type TrustedContact,
} from '@kitna/core';

export interface TimedPosition extends Point {
  at: IsoTime;
}

/** A text says whichever of these the phone knows. */
export interface TripFacts {
  ride: Ride;
  link?: string;
  vehiclePosition?: TimedPosition;
  phonePosition?: TimedPosition;
  riderName?: string;
}

// The wording is plain ASCII, since one curly quote more than doubles the parts of an SMS.

const joinDefined = (separator: string, parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

const formatRideLines = ({ driver, vehicleClass, partnerName, trip }: Ride): string =>
  joinDefined('\n', [
    `Vehicle: ${joinDefined(', ', [driver?.plate, driver?.vehicle ?? vehicleClass, partnerName])}`,
    driver && `Driver: ${driver.name}`,
    `From: ${trip.pickup.address}`,
    trip.drop && `To: ${trip.drop.address}`,
  ]);

const formatPositionLine = (label: string, position?: TimedPosition): string | undefined =>
  position && `${label} at ${formatClock(position.at)}: ${mapsLink(position)}`;

const formatLinkLine = (link?: string): string | undefined => link && `Follow my ride: ${link}`;

export const formatSosText = ({
  ride,
  link,
  vehiclePosition,
  phonePosition,
  riderName,
}: TripFacts): string =>
  joinDefined('\n', [
    `${joinDefined(' from ', ['SOS', riderName])}. I need help on my ride.`,
    formatLinkLine(link),
    formatPositionLine('My position', phonePosition),
    formatPositionLine('Vehicle last seen', vehiclePosition),
    formatRideLines(ride),
  ]);

export const formatTripText = ({ ride, link, vehiclePosition }: TripFacts): string =>
  joinDefined('\n', [
    'I am sharing my Kitna ride with you.',
    formatLinkLine(link) ?? formatPositionLine('Vehicle last seen', vehiclePosition),
    formatRideLines(ride),
  ]);

export const formatArrivalText = ({ trip, endedAt, updatedAt }: Ride): string => {
  // A round trip ends at its pickup, and a rental can end anywhere.
  const destination = trip.returnAt || trip.rentalPackage ? undefined : trip.drop?.address;
  const endTime = formatClock(endedAt ?? updatedAt);
  return `${joinDefined(' ', ["I've reached", destination])}. My ride ended at ${endTime}.`;
};

/** "Amma, Dev and Zoya". */
export const formatContactNames = (contacts: readonly TrustedContact[]): string => {
  const names = contacts.map(contact => contact.name);
  const last = names.pop();
  return joinDefined(' and ', [names.join(', '), last]);
};

/** Names a single contact only, for a banner that has no room for five names. */
export const formatRecipients = (contacts: readonly TrustedContact[]): string =>
  contacts.length === 1 ? formatContactNames(contacts) : 'your contacts';
