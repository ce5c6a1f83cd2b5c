import { isUnnamedStop, stopLine, type Stop } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { INDIA_BOUNDS } from '../../../infrastructure/mapView';
import { useCoverage } from '../../../modules/catalog';
import {
  useFreshPickup,
  useNearbyVehicles,
  usePickup,
  useReturnToGps,
  useRiderArea,
  useRideType,
} from '../../../modules/trip';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { ThemedMap } from '../../../shared/components/map/ThemedMap';
import { ActiveRideBanner } from '../../../shared/components/ride/ActiveRideBanner';
import { Button, IconButton, MapSheetLayout, Notice } from '../../../shared/components/ui';
import { MenuButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';
import { ComplaintBanner } from './ComplaintBanner';
import { DueCommuteCard } from './DueCommuteCard';
import { homeMarkers } from './homeMarkers';
import { LocationBanner } from './LocationBanner';
import { Planner } from './Planner';
import { ReturnToRide } from './ReturnToRide';
import { UnresolvedBookingBanner } from './UnresolvedBookingBanner';

const formatUnservedPickup = (pickup: Stop): string =>
  isUnnamedStop(pickup)
    ? 'No partner serves this pickup yet.'
    : `No partner serves this pickup yet: ${stopLine(pickup)}.`;

export const HomeScreen = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const isVisible = useIsScreenVisible();
  const pickup = usePickup().stop;
  const area = useRiderArea();
  const { city, isUnserved } = useCoverage(pickup);
  const rideType = useRideType(city);
  const vehicles = useNearbyVehicles(isUnserved ? undefined : pickup, rideType, isVisible);
  const returnToGps = useReturnToGps();
  const [recentreCount, setRecentreCount] = useState(0);

  useFreshPickup(isVisible);

  const recentre = (): void => {
    setRecentreCount(recentreCount + 1);
    void returnToGps();
  };

  return (
    <>
      <ReturnToRide />
      <MapSheetLayout
        map={padding => (
          <ThemedMap
            focus={area ? [area] : INDIA_BOUNDS}
            focusKey={recentreCount}
            padding={padding}
            markers={homeMarkers(pickup, vehicles)}
          />
        )}
        topLeft={<MenuButton floating />}
        aboveSheet={
          <IconButton
            floating
            icon="location-crosshairs"
            label="Go to my location"
            onPress={recentre}
          />
        }
      >
        <ActiveRideBanner />
        {isVisible && <UnresolvedBookingBanner />}
        <OfflineBanner consequence="Fares and booking are off." />
        <DueCommuteCard />
        <ComplaintBanner />
        <LocationBanner />
        {pickup && isUnserved ? (
          <Notice
            vehicle="auto"
            haloSize={88}
            title="Not yet in your city"
            message={formatUnservedPickup(pickup)}
          >
            <Button
              label="Choose another pickup"
              onPress={() => navigation.navigate('Search', { end: 'pickup', trip: { rideType } })}
            />
          </Notice>
        ) : (
          <Planner rideType={rideType} city={city} />
        )}
      </MapSheetLayout>
    </>
  );
};
