import { cityAt, type City } from '@kitna/core';
import type { ReactNode } from 'react';
import { moveRiderTo, riderPosition } from '../query';
import { useNamedDocuments } from './useNamedDocuments';

export function CityPicker(): ReactNode {
  const cities = useNamedDocuments<City>('cities');
  const moveTo = (cityId: string): void => {
    const city = cities.find(({ id }) => id === cityId);
    if (city) moveRiderTo(city.center);
  };
  return (
    <section>
      <h3>The rider is in</h3>
      <select
        aria-label="The rider's city"
        value={cityAt(riderPosition(), cities)?.id ?? ''}
        onChange={event => moveTo(event.target.value)}
      >
        <option value="" disabled>
          Somewhere else
        </option>
        {cities.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
    </section>
  );
}
