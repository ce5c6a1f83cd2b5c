import type { Fare, Ride } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../../infrastructure/connectivity';
import { useBooking } from '../../../../modules/booking';
import { Button, Text } from '../../../../shared/components/ui';
import { BookingProblem } from '../../../../shared/components/booking/BookingProblem';
import { FareRise } from '../../../../shared/components/booking/FareRise';
import { useMobileNumber } from '../../../../shared/components/booking/useMobileNumber';
import { useOpenBookedRide } from '../../../../shared/navigation/useOpenBookedRide';

interface LateFareOfferProps {
  ride: Ride;
  fare: Fare;
  onCompareAgain: () => void;
}

/**
 * Books the same offer at the price that its partner named late. It skips Confirm, whose refresh
 * would bring back the lower price that the partner quotes but does not honour.
 */
export const LateFareOffer = ({ ride, fare, onCompareAgain }: LateFareOfferProps): ReactElement => {
  const { trip, partnerId, vehicleClass, vehicleKind, paymentMethod, note } = ride;
  const [offered, setOffered] = useState(fare);
  const online = useOnline();
  const { withMobile, mobilePopup } = useMobileNumber(ride.partnerName);
  const booking = useBooking(ride.quoteId, setOffered);
  useOpenBookedRide(booking);

  // The server checks the accepted fare against both ranges, so it takes the higher of each end.
  const fareMin = Math.max(ride.fareMin, offered.fareMin);
  const fareMax = Math.max(ride.fareMax, offered.fareMax);
  const quote = { partnerId, vehicleClass, vehicleKind, fareMin, fareMax };
  const accept = (): void =>
    withMobile(phone => booking.book({ trip, quote, paymentMethod, note, phone }));
  return (
    <>
      <View>
        <Text variant="smallStrong" centred numberOfLines={1}>
          {`${ride.partnerName} · ${vehicleClass}`}
        </Text>
        <FareRise from={ride} to={quote} />
      </View>
      <BookingProblem
        reason={booking.failure}
        trip={trip}
        partner={ride}
        onCompareAgain={onCompareAgain}
        onLeave={booking.clearFailure}
      />
      <Button label="Accept and book" busy={booking.busy} disabled={!online} onPress={accept} />
      {mobilePopup}
    </>
  );
};
