import type { Partner, RideType, VehicleKind } from '@kitna/core';

export const STAND_IN_ADAPTER = 'stand-in';

export type CarKind = Exclude<VehicleKind, 'auto' | 'bus'>;

/** An invented partner: what its Firestore document says, and how it prices and answers. */
export interface PartnerProfile extends Pick<
  Partner,
  'id' | 'name' | 'rideTypes' | 'paymentMethods' | 'needsLink' | 'takesScheduledRides'
> {
  /** Its own label for each kind of car that it runs. */
  cars: Partial<Record<CarKind, string>>;
  /** Against the common tariff. */
  priceLevel: number;
  /** How far the top of its fare range lies above the bottom; 0 is a fixed fare. */
  spread: number;
  surge: boolean;
  /** `basic` states seats, the route and hire rates; `full` adds the breakup and the terms. */
  detailLevel: 'none' | 'basic' | 'full';
  delayMs: number;
  /** The share of cities that it serves, besides Bengaluru. */
  reach: number;
}

const CAB: RideType[] = ['cab'];
const AUTO: RideType[] = ['auto'];
const CITY: RideType[] = ['cab', 'auto'];
const HIRE: RideType[] = ['rental', 'outstation'];
const CARS: RideType[] = ['cab', ...HIRE];

const partner = (
  id: string,
  name: string,
  rideTypes: RideType[],
  delayMs: number,
  priceLevel: number,
  traits: Partial<PartnerProfile> = {},
): PartnerProfile => ({
  id,
  name,
  rideTypes,
  delayMs,
  priceLevel,
  paymentMethods: ['Cash', 'UPI'],
  needsLink: false,
  cars: { mini: 'Mini', sedan: 'Sedan' },
  spread: 0.12,
  surge: false,
  detailLevel: 'basic',
  reach: 0.4,
  ...traits,
});

const NATIONWIDE = [
  partner('neem', 'Neem Cabs', CARS, 200, 0.92, {
    detailLevel: 'full',
    takesScheduledRides: true,
    cars: { mini: 'Mini', suv: 'SUV' },
  }),
  partner('koel', 'Koel', CITY, 350, 0.98, {
    detailLevel: 'full',
    needsLink: true,
    paymentMethods: ['Cash', 'Koel Wallet'],
    spread: 0,
  }),
  partner('gulmohar', 'Gulmohar Taxi', CARS, 450, 0.95, {
    takesScheduledRides: true,
    cars: { sedan: 'Sedan' },
    paymentMethods: ['Cash', 'UPI', 'Paytm'],
  }),
  partner('monsoon', 'Monsoon Rides', CITY, 700, 0.97, {
    paymentMethods: ['UPI', 'PhonePe'],
    surge: true,
  }),
  partner('banyan', 'Banyan Cars', CARS, 900, 0.94, {
    cars: { suv: 'SUV' },
    paymentMethods: ['Cash'],
  }),
  partner('mynah', 'Mynah Go', CITY, 1200, 1.02, { takesScheduledRides: true }),
  partner('tulsi', 'Tulsi Auto', AUTO, 300, 0.93, {
    detailLevel: 'full',
    takesScheduledRides: true,
    spread: 0,
  }),
  partner('sarus', 'Sarus Bus', ['bus'], 600, 1, { paymentMethods: ['UPI'], spread: 0 }),
].map(profile => ({ ...profile, reach: 1 }));

const REGIONAL = [
  partner('champa', 'Champa Cabs', CAB, 550, 1.01),
  partner('peepal', 'Peepal Rides', CITY, 650, 1.04, { cars: { mini: 'Compact' } }),
  partner('bulbul', 'Bulbul', CITY, 800, 0.99, { cars: { mini: 'Lite' }, spread: 0 }),
  partner('palash', 'Palash Taxi', CARS, 1000, 1.06, { detailLevel: 'none' }),
  partner('mogra', 'Mogra Electric', ['cab', 'rental'], 1100, 1.03, {
    detailLevel: 'full',
    takesScheduledRides: true,
    cars: { sedan: 'EV Sedan', suv: 'EV SUV' },
    needsLink: true,
    paymentMethods: ['UPI', 'Mogra Money'],
    spread: 0,
  }),
  partner('jamun', 'Jamun Cabs', CAB, 1300, 0.96, {
    detailLevel: 'none',
    cars: { mini: 'Hatchback' },
    spread: 0.18,
  }),
  partner('chinar', 'Chinar Chauffeurs', CARS, 1400, 1.32, {
    detailLevel: 'full',
    takesScheduledRides: true,
    cars: { sedan: 'Executive', suv: 'Executive XL' },
    needsLink: true,
    paymentMethods: ['UPI', 'Chinar Credits'],
  }),
  partner('kadam', 'Kadam Cabs', CAB, 1500, 1.08, { paymentMethods: ['Cash'] }),
  partner('mahua', 'Mahua Rides', CITY, 1600, 1, { surge: true }),
  partner('amaltas', 'Amaltas Taxi', CAB, 1750, 1.1, { cars: { sedan: 'Comfort' } }),
  partner('hornbill', 'Hornbill Cars', CARS, 1900, 1.05, { cars: { suv: '7-seater' } }),
  partner('kesar', 'Kesar Cabs', CAB, 2000, 1.07, { paymentMethods: ['Cash', 'UPI', 'Paytm'] }),
  partner('chital', 'Chital', CITY, 2150, 0.95, { cars: { mini: 'Dash' }, surge: true }),
  partner('imli', 'Imli Taxi', CAB, 2300, 1.03, {
    detailLevel: 'none',
    cars: { mini: 'City Taxi' },
    spread: 0.2,
  }),
  partner('shisham', 'Shisham Cars', CARS, 2450, 1.15, {
    detailLevel: 'full',
    cars: { sedan: 'Sedan', suv: 'SUV' },
  }),
  partner('papiha', 'Papiha Go', CAB, 2600, 1.09, { paymentMethods: ['UPI', 'PhonePe'] }),
  partner('kachnar', 'Kachnar Cabs', CAB, 2800, 1.12),
  partner('parijat', 'Parijat Taxi', CAB, 3000, 0.98, { cars: { sedan: 'Sedan' } }),
  partner('titli', 'Titli Auto', AUTO, 500, 0.97),
  partner('gauraiya', 'Gauraiya Auto', AUTO, 1700, 1.05, {
    detailLevel: 'none',
    paymentMethods: ['Cash'],
  }),
  partner('deodar', 'Deodar Journeys', HIRE, 750, 0.9, {
    detailLevel: 'full',
    takesScheduledRides: true,
    cars: { sedan: 'Sedan', suv: 'Tourer' },
  }),
  partner('kurinji', 'Kurinji Trails', HIRE, 2200, 0.99, { spread: 0 }),
];

export const ROSTER: readonly PartnerProfile[] = [...NATIONWIDE, ...REGIONAL];

/** Reached through the real ONDC adapter and the network in dev/ondc. */
const ONDC_SELLERS = [
  partner('shikra', 'Shikra Rides', CITY, 700, 1.01, { cars: { mini: 'Hatchback', suv: 'SUV' } }),
  partner('nilgai', 'Nilgai Cabs', ['cab', 'rental'], 1150, 0.98, {
    takesScheduledRides: true,
    cars: { sedan: 'Sedan' },
    spread: 0,
  }),
  partner('gilhari', 'Gilhari Go', CITY, 1650, 1.03, { cars: { mini: 'Economy' } }),
  partner('gharial', 'Gharial Yatra', CITY, 950, 1.05, {
    takesScheduledRides: true,
    cars: { mini: 'Non-AC Mini', suv: 'XL Plus' },
    spread: 0,
  }),
].map(profile => ({ ...profile, reach: 1 }));

/** An id that is not on the roster plays an average partner with three classes. */
export const profileOf = (partnerId: string): PartnerProfile =>
  [...ROSTER, ...ONDC_SELLERS].find(({ id }) => id === partnerId) ??
  partner(partnerId, partnerId, [...CITY, ...HIRE], 200, 1, {
    cars: { mini: 'Mini', sedan: 'Sedan', suv: 'SUV' },
  });
