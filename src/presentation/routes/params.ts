import type { PricedQuote, Trip } from '@kitna/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type MenuParams = {
  Home: undefined;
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
  /** The trip is the one given to `compareFares`. */
  Compare: undefined;
  RentalPackage: { trip: Trip };
  Schedule: { trip: Trip };
  LinkPartner: {
    partnerId: string;
    partnerName: string;
    /** The booking to confirm once linked. Without it the screen closes. */
    booking?: RootParams['Confirm'];
  };
  Confirm: { trip: Trip; quote: PricedQuote };
  /** Searching, live, summary or an ending, as the ride's status has it. */
  Ride: { rideId: string };
  RideDetail: { rideId: string };
};

export type RootScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;
export type RootNavigation = StackNavigationProp<RootParams>;
