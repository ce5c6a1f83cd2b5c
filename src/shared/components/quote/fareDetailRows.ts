import { formatFare, formatRate, formatRupees, type FareDetails, type FareLine } from '@kitna/core';
import { toDetailRows, type DetailRow } from '../ui';

const TOLL_TEXT = { included: 'Included', extra: 'Extra' };

const formatSignedRupees = (rupees: number): string =>
  rupees < 0 ? `−${formatRupees(-rupees)}` : formatRupees(rupees);

const formatLineAmount = ({ amount, amountMax = amount }: FareLine): string => {
  if (amount >= 0) return formatFare({ fareMin: amount, fareMax: amountMax });
  return [...new Set([amount, amountMax])].map(formatSignedRupees).join(' to ');
};

export const getFareLineRows = (lines: readonly FareLine[]): DetailRow[] =>
  lines.map(line => ({ label: line.label, value: formatLineAmount(line) }));

/** Formats a charge that starts after `freeMin` minutes. The partner may state either or both. */
const formatDelayedCharge = (
  freeMin: number | undefined,
  rupees: number | undefined,
  formatCharge: (rupees: number) => string,
): string | undefined => {
  if (rupees === 0) return 'Free';
  const charge = rupees === undefined ? undefined : formatCharge(rupees);
  if (freeMin === undefined) return charge;
  const freePeriod = `Free for ${freeMin} min`;
  return charge ? `${freePeriod}, then ${charge.toLowerCase()}` : freePeriod;
};

const formatUnitRate = (rupees: number | undefined, unit: string): string | undefined =>
  rupees === undefined ? undefined : `${formatRate(rupees)}/${unit}`;

/** Returns a row for each detail that the partner states, and always one for tolls. */
export const getFareDetailRows = (details: FareDetails = {}): DetailRow[] => {
  const { breakup = [], includedKm, tolls, waiting, cancellation } = details;
  const valuesByLabel = {
    'Included distance':
      includedKm === undefined ? undefined : `${includedKm.toLocaleString('en-IN')} km`,
    'Extra distance': formatUnitRate(details.extraKmRate, 'km'),
    'Extra time': formatUnitRate(details.extraHourRate, 'h'),
    'Driver’s allowance': formatUnitRate(details.driverAllowance, 'day'),
    Tolls: tolls ? TOLL_TEXT[tolls] : 'Not stated',
    Waiting: formatDelayedCharge(
      waiting?.freeMin,
      waiting?.ratePerMin,
      rate => `${formatRate(rate)}/min`,
    ),
    Cancelling: formatDelayedCharge(
      cancellation?.freeMin,
      cancellation?.fee,
      fee => `Up to ${formatRupees(fee)}`,
    ),
  };
  return [...getFareLineRows(breakup), ...toDetailRows(valuesByLabel)];
};
