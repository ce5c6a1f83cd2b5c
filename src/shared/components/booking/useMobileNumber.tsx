import { zodResolver } from '@hookform/resolvers/zod';
import { mobileSchema } from '@kitna/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { runWrite } from '../../../infrastructure/writes';
import { createProfileWrite, useUser } from '../../../modules/profile';
import { Button, FormField, Popup } from '../ui';

const resolver = zodResolver(z.object({ phone: mobileSchema }));

type PhoneCallback = (phone: string) => void;

interface MobileNumber {
  /** Calls `onPhone` with the stored number, or asks the rider for one first. */
  withMobile: (onPhone: PhoneCallback) => void;
  mobilePopup: ReactNode;
}

/** The form outlives its popup, so closing that loses nothing typed. */
export const useMobileNumber = (partnerName: string): MobileNumber => {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { phone: '' } });
  const [enteredPhone, setEnteredPhone] = useState<string>();
  const [pendingRequest, setPendingRequest] = useState<{ onPhone: PhoneCallback }>();
  const knownPhone = useUser()?.phone ?? enteredPhone;

  const closePopup = (): void => setPendingRequest(undefined);
  const submitPhone = (): void =>
    void handleSubmit(({ phone }) => {
      // The booking does not wait for this write.
      void runWrite(createProfileWrite({ phone }));
      setEnteredPhone(phone);
      closePopup();
      pendingRequest?.onPhone(phone);
    })();

  const popup: ReactElement = (
    <Popup
      title="Your mobile number"
      message={`${partnerName} needs it so that your driver can reach you.`}
      onDismiss={closePopup}
    >
      <FormField
        control={control}
        name="phone"
        label="Mobile number"
        hint="We ask only once. You can change it in Settings."
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitPhone}
      />
      <Button label="Save and book" onPress={submitPhone} />
      <Button variant="ghost" label="Not now" onPress={closePopup} />
    </Popup>
  );
  return {
    withMobile: onPhone => (knownPhone ? onPhone(knownPhone) : setPendingRequest({ onPhone })),
    mobilePopup: pendingRequest && popup,
  };
};
