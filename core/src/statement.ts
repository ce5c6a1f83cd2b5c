import Papa from 'papaparse';
import { formatClock, inIst } from './ist';
import type { Ride } from './ride';
import { stopTitle } from './trip';

export interface FareTotal {
  rupees: number;
  rideCount: number;
  /** The rides that have no final fare. They count in `rideCount` and not in `rupees`. */
  unpricedCount: number;
}

export const getFareTotal = (rides: readonly Ride[]): FareTotal => ({
  rupees: rides.reduce((sum, { fareFinal = 0 }) => sum + fareFinal, 0),
  rideCount: rides.length,
  unpricedCount: rides.filter(({ fareFinal }) => fareFinal === undefined).length,
});

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that holds a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const getEndTime = (ride: Ride): string => ride.endedAt ?? ride.updatedAt;

/** A spreadsheet would drop a numeric id's leading zeros, and round it to 15 digits. */
const formatBookingId = (id: string): string => (Number.isNaN(Number(id)) ? id : `#${id}`);

const COLUMNS: Record<string, (ride: Ride) => string | number | undefined> = {
  Date: ride => inIst(getEndTime(ride)).format('YYYY-MM-DD'),
  'End time (IST)': ride => formatClock(getEndTime(ride)),
  From: ({ trip }) => stopTitle(trip.pickup),
  'Pickup address': ({ trip }) => trip.pickup.address,
  To: ({ trip }) => trip.drop && stopTitle(trip.drop),
  'Drop address': ({ trip }) => trip.drop?.address,
  Partner: ride => ride.partnerName,
  Vehicle: ride => ride.vehicleClass,
  Plate: ride => ride.driver?.plate,
  'Booking ID': ({ partnerRideId }) => partnerRideId && formatBookingId(partnerRideId),
  Payment: ride => ride.paymentMethod,
  'Fare (INR)': ride => ride.fareFinal,
  Note: ride => (ride.fareFinal === undefined ? 'No final fare' : undefined),
};

const createRideRow = (ride: Ride): object =>
  Object.fromEntries(Object.entries(COLUMNS).map(([header, getCell]) => [header, getCell(ride)]));

const createTotalRow = ({ rupees, unpricedCount }: FareTotal): object => {
  const rides = unpricedCount === 1 ? '1 ride' : `${unpricedCount} rides`;
  const note = unpricedCount > 0 ? `Leaves out ${rides} with no final fare` : undefined;
  return { Date: 'Total', 'Fare (INR)': rupees, Note: note };
};

/** One row for each ride, oldest first, and then the total. */
export const createStatementCsv = (rides: readonly Ride[]): string => {
  const sortedRides = [...rides].sort((a, b) => getEndTime(a).localeCompare(getEndTime(b)));
  const rows = [...sortedRides.map(createRideRow), createTotalRow(getFareTotal(rides))];
  const options = {
    columns: Object.keys(COLUMNS),
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: unknown) => typeof cell === 'string',
  };
  return BYTE_ORDER_MARK + Papa.unparse(rows, options);
};
