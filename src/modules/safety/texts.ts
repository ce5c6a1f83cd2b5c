import {
  formatClock,
  mapsLink,
  type IsoTime,
  type Point,
  type Ride,
  type TrustedContact,
} from '@kitna/core';

export interface Sighting extends Point {
  at: IsoTime;
}

/** A text says whichever of these the phone knows. */
export interface TripFacts {
  ride: Ride;
  link?: string;
  vehicleSeen?: Sighting;
  phoneSeen?: Sighting;
  riderName?: string;
}

// The wording is plain ASCII, since one curly quote more than doubles the parts of an SMS.

const joined = (separator: string, pieces: (string | undefined)[]): string =>
  pieces.filter(Boolean).join(separator);

const rideLines = ({ driver, vehicleClass, partnerName, trip }: Ride): string =>
  joined('\n', [
    `Vehicle: ${joined(', ', [driver?.plate, driver?.vehicle ?? vehicleClass, partnerName])}`,
    driver && `Driver: ${driver.name}`,
    `From: ${trip.pickup.address}`,
    trip.drop && `To: ${trip.drop.address}`,
  ]);

const sightingLine = (lead: string, seen?: Sighting): string | undefined =>
  seen && `${lead} at ${formatClock(seen.at)}: ${mapsLink(seen)}`;

const linkLine = (link?: string): string | undefined => link && `Follow my ride: ${link}`;

export const sosText = ({ ride, link, vehicleSeen, phoneSeen, riderName }: TripFacts): string =>
  joined('\n', [
    `${joined(' from ', ['SOS', riderName])}. I need help on my ride.`,
    linkLine(link),
    sightingLine('My position', phoneSeen),
    sightingLine('Vehicle last seen', vehicleSeen),
    rideLines(ride),
  ]);

export const tripText = ({ ride, link, vehicleSeen }: TripFacts): string =>
  joined('\n', [
    'I am sharing my Kitna ride with you.',
    linkLine(link) ?? sightingLine('Vehicle last seen', vehicleSeen),
    rideLines(ride),
  ]);

/** "Amma, Dev and Zoya". */
export const namesOf = (contacts: readonly TrustedContact[]): string => {
  const names = contacts.map(contact => contact.name);
  const last = names.pop();
  return joined(' and ', [names.join(', '), last]);
};
