import {
  RENTAL_PACKAGES,
  findFittingPackage,
  formatDistance,
  getTripMetres,
  stopTitle,
} from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { DepartureButton } from '../../../shared/components/trip/DepartureButton';
import { Button, Screen, StopLine, StopsCard, Text } from '../../../shared/components/ui';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { Choice, ChoiceGrid } from './ChoiceGrid';

export const RentalPackageScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'RentalPackage'>): ReactElement => {
  const openCompare = useOpenCompare();
  const [trip, setTrip] = useState({
    ...params.trip,
    rentalPackage: params.trip.rentalPackage ?? findFittingPackage(getTripMetres(params.trip)),
  });
  const { pickup, drop } = trip;
  const dropMetres = getTripMetres(trip);

  const submitPackage = (): void => {
    if (pickup) openCompare({ ...trip, pickup }, params.options);
    else navigation.navigate('Search', { end: 'pickup', trip });
  };

  const pickupLine = (
    <StopLine
      end="pickup"
      text={pickup ? stopTitle(pickup) : 'Pickup'}
      note={
        <DepartureButton
          scheduledAt={trip.scheduledAt}
          onChange={scheduledAt => setTrip({ ...trip, scheduledAt })}
        />
      }
    />
  );
  const dropLine = drop && (
    <StopLine
      end="drop"
      text={stopTitle(drop)}
      detail={`Your package must cover ${formatDistance(dropMetres)}`}
      note={
        <Button
          compact
          variant="ghost"
          label="Clear"
          aria-label="Clear drop"
          onPress={() => setTrip({ ...trip, drop: undefined })}
        />
      }
    />
  );
  return (
    <Screen
      title="Choose a package"
      leading={<BackButton />}
      scrolls
      footer={<Button label={pickup ? 'Compare fares' : 'Choose pickup'} onPress={submitPackage} />}
    >
      <StopsCard pickup={pickupLine} drop={dropLine} />
      <ChoiceGrid label="Package">
        {RENTAL_PACKAGES.map(({ hours, km }) => (
          <Choice
            key={hours}
            columnCount={3}
            title={hours === 1 ? '1 hour' : `${hours} hours`}
            detail={`${km} km`}
            isSelected={hours === trip.rentalPackage?.hours}
            disabled={km * 1000 < dropMetres}
            onPress={() => setTrip({ ...trip, rentalPackage: { hours, km } })}
          />
        ))}
      </ChoiceGrid>
      <Text variant="small" color="secondary">
        Keep the car and its driver, with as many stops as you like. Partners charge extra beyond
        the package.
      </Text>
    </Screen>
  );
};
