import {
  COMPLAINT_TITLES,
  MAX_COMPLAINT_LENGTH,
  MINUTE_MS,
  type ComplaintCategory,
  type Ride,
} from '@kitna/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useServerTime } from '../../../infrastructure/clock';
import { useComplaintForm } from '../../../modules/complaints';
import { useRide } from '../../../modules/rides';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { Banner, Button, FieldError, FormField, Screen, Text } from '../../../shared/components/ui';
import { useShortScreen } from '../../../shared/hooks/useShortScreen';
import { DiscardGuard } from '../../../shared/navigation/DiscardGuard';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation, RootScreenProps } from '../../../shared/navigation/params';
import { RideNotLoaded } from '../../../shared/components/ride/RideNotLoaded';
import { CATEGORY_CONTENT } from './categories';
import { HeaderSos } from './HeaderSos';
import { RideCard } from './RideCard';

/** Shown only near the limit. The field has no `maxLength`, which would cut pasted text silently. */
const formatLengthHint = (description: string): string | undefined => {
  const remainingCount = MAX_COMPLAINT_LENGTH - [...description].length;
  if (remainingCount > 200) return undefined;
  return remainingCount < 0 ? `${-remainingCount} over the limit` : `${remainingCount} left`;
};

interface ComplaintFormProps {
  ride: Ride;
  category: ComplaintCategory;
}

const ComplaintForm = ({ ride, category }: ComplaintFormProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const isShortScreen = useShortScreen();
  const now = useServerTime(MINUTE_MS);
  const { form, send } = useComplaintForm(ride, category);
  const { control } = form;
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const description = useWatch({ control, name: 'description' });
  const { question, placeholder } = CATEGORY_CONTENT[category];

  // Waits for the focus, so that it cannot close SOS if that was opened while sending.
  useEffect(() => {
    if (isSubmitSuccessful && isFocused) navigation.popTo('Help', { rideId: ride.id });
  }, [isSubmitSuccessful, isFocused, navigation, ride.id]);

  return (
    <Screen
      scrolls
      title={COMPLAINT_TITLES[category]}
      leading={<BackButton />}
      trailing={<HeaderSos ride={ride} now={now} />}
      footer={
        <>
          <FieldError>{errors.root?.message}</FieldError>
          <Button label="Send complaint" busy={isSubmitting} onPress={() => void send()} />
        </>
      }
    >
      <OfflineBanner consequence="You can write now, and send once you reconnect." />
      {!isShortScreen && <RideCard ride={ride} now={now} />}
      {category === 'unsafe' && (
        <Banner
          icon="triangle-exclamation"
          accent="danger"
          message="If you are in danger now, call 112. A complaint can take a day to be answered."
        />
      )}
      <FormField
        control={control}
        name="description"
        label={question}
        placeholder={placeholder}
        hint={formatLengthHint(description)}
        multiline
      />
      <Text variant="small" color="secondary">
        {ride.partnerName} gets this with your name, mobile number and booking ID. Their answer will
        appear in this ride’s Help.
      </Text>
      <DiscardGuard isDirty={isDirty && !isSubmitting && !isSubmitSuccessful} isFinished={false} />
    </Screen>
  );
};

export const ComplaintScreen = ({
  navigation,
  route,
}: RootScreenProps<'Complaint'>): ReactElement => {
  const { rideId, category } = route.params;
  const { ride, failure } = useRide(rideId);
  if (!ride) return <RideNotLoaded failure={failure} onBack={navigation.goBack} />;
  return <ComplaintForm ride={ride} category={category} />;
};
