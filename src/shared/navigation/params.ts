import type {
  Commute,
  ComplaintCategory,
  PricedQuote,
  Ride,
  SavedPlace,
  Trip,
  TrustedContact,
} from '@kitna/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { CompareOptions } from '../../modules/quotes';
import type { StopEnd } from '../../modules/trip';

type PartialTrip = Partial<Trip> & Pick<Trip, 'rideType'>;

export type MenuParams = {
  Home: undefined;
  Commutes: undefined;
  History: undefined;
  SavedPlaces: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type RootParams = {
  Welcome: undefined;
  DataUse: undefined;
  Permissions: undefined;
  Menu: NavigatorScreenParams<MenuParams> | undefined;
  /** `end` is the stop to begin with. A trip without a pickup starts from Home's. */
  Search: { end: StopEnd; trip: PartialTrip };
  /** Edits `place`, or adds one of `kind`. `isForCommute` is set by a commute's form. */
  SavedPlace: { place?: SavedPlace; kind?: SavedPlace['kind']; isForCommute?: boolean };
  /** Edits `commute`, or adds one. */
  Commute: { commute?: Commute };
  /** The trip is the one given to `compareFares`. */
  Compare: undefined;
  /** Both go on to Compare, with `options`. */
  RentalPackage: { trip: PartialTrip; options?: CompareOptions };
  Schedule: { trip: Trip; options?: CompareOptions };
  LinkPartner: {
    partnerId: string;
    partnerName: string;
    /** The booking to confirm once linked. Without it the screen closes. */
    booking?: RootParams['Confirm'];
  };
  /** "Compare again" opens Compare with `options`. */
  Confirm: { trip: Trip; quote: PricedQuote; options?: CompareOptions };
  /** Searching, live, summary or an ending, as the ride's status has it. */
  Ride: { rideId: string };
  RideDetail: { rideId: string };
  Receipt: { rideId: string };
  Help: { rideId: string };
  /** The complaint form. Once sent, it gives way to the ride's Help. */
  Complaint: { rideId: string; category: ComplaintCategory };
  /** The whole ride, so that SOS has nothing to load. */
  Sos: { ride: Ride };
  /** Edits `contact`, or adds one. */
  Contact: { contact?: TrustedContact };
  Profile: undefined;
  Credits: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;
export type RootNavigation = StackNavigationProp<RootParams>;
