import type { ReactElement } from 'react';
import { useUnresolvedBooking } from '../../../modules/booking';
import { NotBookedBanner } from '../../../shared/components/booking/BookingProblem';
import { Banner } from '../../../shared/components/ui';

export const UnresolvedBookingBanner = (): ReactElement | null => {
  const outcome = useUnresolvedBooking();
  if (!outcome) return null;
  if (outcome === 'not_booked') return <NotBookedBanner />;
  return (
    <Banner
      icon="hourglass-half"
      message="We don’t know yet whether your ride was booked. A driver may be on the way."
    />
  );
};
