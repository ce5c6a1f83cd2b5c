import type { AdapterData } from '../partners/adapter';
import type { Booking } from './machine/state';

export const packState = (state: AdapterData): Booking['state'] =>
  Object.fromEntries(
    Object.entries(state)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, JSON.stringify(value)]),
  );

export const unpackState = (packedState: Booking['state']): AdapterData =>
  Object.fromEntries(Object.entries(packedState).map(([name, json]) => [name, JSON.parse(json)]));
