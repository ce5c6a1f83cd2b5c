import { deleteAccount } from './account/deleteAccount';
import { ensureUser } from './account/ensureUser';
import type { Backend } from './backend';
import { decideComplaint } from './complaints/decideComplaint';
import { getHelpOptions } from './complaints/getHelpOptions';
import { raiseComplaint } from './complaints/raiseComplaint';
import { sweepComplaints } from './complaints/sweepComplaints';
import { linkCallback } from './partners/linkCallback';
import { linkPartner } from './partners/linkPartner';
import { unlinkPartner } from './partners/unlinkPartner';
import { placeSearch } from './places/placeSearch';
import { getQuotes } from './quotes/getQuotes';
import { nearbyVehicles } from './quotes/nearbyVehicles';
import { createAdapterEndpoints } from './rides/adapterEndpoints';
import { bookRide } from './rides/bookRide';
import { cancelRide } from './rides/cancelRide';
import { closeRide } from './rides/closeRide';
import { followRide } from './rides/followRide';
import { keepRide } from './rides/keepRide';
import { rateRide } from './rides/rateRide';
import { sweepRides } from './rides/sweepRides';
import { createShareLink } from './sharing/createShareLink';
import { tripPage } from './sharing/tripPage';

/** Every function that Kitna deploys, by name. */
export const createFunctions = (backend: Backend): Record<string, unknown> => ({
  ensureUser: ensureUser(backend),
  getQuotes: getQuotes(backend),
  nearbyVehicles: nearbyVehicles(backend),
  placeSearch,
  linkPartner: linkPartner(backend),
  linkCallback: linkCallback(backend),
  unlinkPartner: unlinkPartner(backend),
  bookRide: bookRide(backend),
  followRide: followRide(backend),
  sweepRides: sweepRides(backend),
  cancelRide: cancelRide(backend),
  keepRide: keepRide(backend),
  closeRide: closeRide(backend),
  rateRide: rateRide(backend),
  createShareLink,
  tripPage,
  getHelpOptions: getHelpOptions(backend),
  raiseComplaint: raiseComplaint(backend),
  decideComplaint: decideComplaint(backend),
  sweepComplaints: sweepComplaints(backend),
  deleteAccount: deleteAccount(backend),
  ...createAdapterEndpoints(backend),
});
