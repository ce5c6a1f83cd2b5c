import {
  RIDE_TYPES,
  partnerSchema,
  withoutUndefined,
  type Partner,
  type RideType,
} from '@kitna/core';
import anyAscii from 'any-ascii';
import type { AdapterNeeds } from '../partners/adapter';
import { ADAPTER_NEEDS } from './adapterNeeds';
import { entriesOf, getNameKey, pickAll, pickOne, type Choices } from './typedNames';

export interface TypedPartner {
  name: string[];
  adapter: string;
  rideTypes: string[];
  payments: string[];
  id?: string;
  externalId?: string;
  needsLink?: boolean;
}

const OTHER_NAMES: Record<RideType, string[]> = {
  cab: ['cabs', 'taxi', 'taxis'],
  auto: ['autos', 'auto rickshaw', 'auto rickshaws', 'rickshaw'],
  rental: ['rentals'],
  outstation: ['intercity'],
  bus: ['buses'],
};

const RIDE_TYPE_CHOICES: Choices<RideType> = {
  noun: 'ride type',
  items: RIDE_TYPES,
  namesOf: type => [type, ...OTHER_NAMES[type]],
  hint: `Choose from ${RIDE_TYPES.join(', ')}.`,
};

const ADAPTER_CHOICES: Choices<AdapterNeeds> = {
  noun: 'adapter',
  items: ADAPTER_NEEDS,
  namesOf: ({ name }) => [name],
  hint: `Choose from ${ADAPTER_NEEDS.map(({ name }) => name).join(', ')}.`,
};

const USUAL_PAYMENTS = ['Cash', 'UPI', 'Card', 'Paytm', 'PhonePe', 'Google Pay', 'Amazon Pay'];

const usualPayment = (typed: string): string | undefined =>
  USUAL_PAYMENTS.find(label => getNameKey(label) === getNameKey(typed));

/** Riders read these, so the usual ones get their usual spelling. Any other stays as typed. */
const paymentLabels = (typed: string[]): string[] => {
  const labels = entriesOf(typed).flatMap(entry => {
    const words = entry.split(/ (?:and |& )?/i).map(usualPayment);
    return usualPayment(entry) ?? (words.every(word => word !== undefined) ? words : entry);
  });
  if (labels.length === 0) throw new Error('Name at least one payment method.');
  return [...new Map(labels.map(label => [getNameKey(label), label])).values()];
};

const idFrom = (text: string): string =>
  (anyAscii(text).match(/[a-z\d]+/gi) ?? []).join('-').toLowerCase();

const requireFit = (
  partner: Partner,
  { name, rideTypes, links, externalId }: AdapterNeeds,
): void => {
  if (partner.rideTypes.some(type => !rideTypes.includes(type)))
    throw new Error(`The ${name} adapter serves only ${rideTypes.join(', ')}.`);
  if (partner.needsLink && !links)
    throw new Error(`The ${name} adapter cannot link accounts. Leave out --needs-link.`);
  if (externalId && !/^\S+$/.test(partner.externalId ?? ''))
    throw new Error(`Give the partner's ${externalId}, which has no spaces, as --external-id.`);
};

const FIELD_FAULTS: Record<string, string> = {
  id: 'The id needs 1 to 128 letters or digits. Give one with --id.',
  name: 'The name needs 1 to 60 characters.',
  paymentMethods: 'A payment method has at most 40 characters. Put commas between them.',
  externalId: 'The external id needs 1 to 200 characters.',
};

/** A partner as it starts, switched off, from what staff typed. */
export const newPartner = (typed: TypedPartner): Partner => {
  const name = typed.name.join(' ');
  const needs = pickOne([typed.adapter], ADAPTER_CHOICES);
  const { data, error } = partnerSchema.safeParse({
    id: idFrom(typed.id ?? name),
    name,
    rideTypes: pickAll(typed.rideTypes, RIDE_TYPE_CHOICES),
    paymentMethods: paymentLabels(typed.payments),
    needsLink: typed.needsLink ?? false,
    active: false,
    adapter: needs.name,
    externalId: typed.externalId,
  });
  if (error) throw new Error(FIELD_FAULTS[String(error.issues.at(-1)?.path[0])] ?? error.message);
  requireFit(data, needs);
  return withoutUndefined(data);
};
