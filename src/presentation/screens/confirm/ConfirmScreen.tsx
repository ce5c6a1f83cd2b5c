import { formatFare, type Fare } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  createDraft,
  findUncheckedEnd,
  useBooking,
  useDraft,
  useDriverNote,
  applyQuote,
  applyStop,
} from '../../../modules/booking';
import type { StopEnd } from '../../../modules/trip';
import { BookingProblem } from '../../../shared/components/booking/BookingProblem';
import { useMobileNumber } from '../../../shared/components/booking/useMobileNumber';
import { getTripMapProps } from '../../../shared/components/map/getTripMapProps';
import { ThemedMap } from '../../../shared/components/map/ThemedMap';
import { PinPicker } from '../../../shared/components/places/PinPicker';
import { FareDetailsCard } from '../../../shared/components/quote/FareDetailsCard';
import { TripTerms } from '../../../shared/components/trip/TripTerms';
import { Button, MapSheetLayout } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useShortScreen } from '../../../shared/hooks/useShortScreen';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useOpenBookedRide } from '../../../shared/navigation/useOpenBookedRide';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { AdjustableStops } from './AdjustableStops';
import { DriverNoteCard } from './DriverNoteCard';
import { OfferHeader } from './OfferHeader';
import { PaymentPicker, usePaymentChoice } from './PaymentPicker';
import { PriceRisePopup } from './PriceRisePopup';
import { useCompareOnBack } from './useCompareOnBack';

export const ConfirmScreen = ({ route: { params } }: RootScreenProps<'Confirm'>): ReactElement => {
  const { draft, setDraft, stale } = useDraft(params.trip, params.quote);
  const { trip, quote } = draft;
  const isOnline = useOnline();
  const openCompare = useOpenCompare();
  const [paymentMethod, choosePayment] = usePaymentChoice(quote);
  const [note, saveNote] = useDriverNote(trip.pickup);
  const isLargeText = useLargeText();
  const isShortScreen = useShortScreen();
  const { withMobile, mobilePopup } = useMobileNumber(quote.partnerName);
  const [editedEnd, setEditedEnd] = useState<StopEnd>();
  const [isRisePopupOpen, setIsRisePopupOpen] = useState(false);

  const booking = useBooking(quote.id, raisedQuote => {
    setDraft(before => applyQuote(before, raisedQuote));
    setIsRisePopupOpen(true);
  });
  useOpenBookedRide(booking);
  useCompareOnBack(trip === params.trip ? undefined : trip);

  const order = { trip, paymentMethod, note: quote.acceptsNote && note ? note : undefined };
  const bookAt = (fare: Fare): void =>
    withMobile(phone => booking.book({ ...order, quote: { ...quote, ...fare }, phone }));
  const book = (): void => bookAt(draft.accepted);
  const acceptRise = (): void => {
    const acceptedDraft = createDraft(trip, quote);
    setDraft(acceptedDraft);
    setIsRisePopupOpen(false);
    bookAt(acceptedDraft.accepted);
  };
  const compareAgain = (): void => openCompare(trip, params.options);

  if (editedEnd) {
    return (
      <PinPicker
        title={`Check your ${editedEnd}`}
        start={trip[editedEnd]}
        confirmLabel={`Confirm ${editedEnd}`}
        onCancel={() => setEditedEnd(undefined)}
        onConfirm={stop => {
          setDraft(before => applyStop(before, editedEnd, stop));
          booking.clearFailure();
          setEditedEnd(undefined);
        }}
      />
    );
  }

  const isOutcomeUnknown = booking.failure === 'outcome_unknown';
  // A ride that already exists would not get any later change.
  const isLocked = booking.busy || isOutcomeUnknown;
  const knownProblem = draft.problem ?? (stale ? undefined : booking.failure);
  const uncheckedEnd = findUncheckedEnd(trip);
  const paymentPicker = (
    <PaymentPicker
      quote={quote}
      value={paymentMethod}
      disabled={isLocked}
      onChange={choosePayment}
    />
  );
  const footer = (
    <>
      {!isLargeText && paymentPicker}
      <BookingProblem
        reason={isOutcomeUnknown ? booking.failure : knownProblem}
        trip={trip}
        partner={quote}
        onRetry={draft.problem && (() => setDraft({ ...draft, problem: undefined }))}
        onCompareAgain={compareAgain}
        onLeave={booking.clearFailure}
        onMovePin={draft.moved && (() => setEditedEnd(draft.moved))}
      />
      {uncheckedEnd ? (
        <Button label={`Check ${uncheckedEnd} pin`} onPress={() => setEditedEnd(uncheckedEnd)} />
      ) : (
        <Button
          // Large text would otherwise wrap inside the fare, at its dash.
          label={`Book for${isLargeText ? '\n' : ' '}${formatFare(quote)}`}
          busy={booking.busy}
          disabled={!isOnline || stale || booking.failure === 'offer_gone'}
          onPress={book}
        />
      )}
    </>
  );
  return (
    <>
      <MapSheetLayout
        map={padding => <ThemedMap {...getTripMapProps({ trip })} padding={padding} />}
        topLeft={<BackButton floating />}
        footer={footer}
      >
        <OfferHeader draft={draft} stale={stale} />
        <TripTerms trip={trip} />
        <AdjustableStops trip={trip} disabled={isLocked} onAdjust={setEditedEnd} />
        {quote.acceptsNote && <DriverNoteCard note={note} disabled={isLocked} onSave={saveNote} />}
        <FareDetailsCard offer={quote} isInitiallyExpanded={!isShortScreen} />
        {isLargeText && paymentPicker}
      </MapSheetLayout>
      {mobilePopup}
      {isRisePopupOpen && (
        <PriceRisePopup
          draft={draft}
          onAccept={acceptRise}
          onCompareAgain={compareAgain}
          onClose={() => setIsRisePopupOpen(false)}
        />
      )}
    </>
  );
};
