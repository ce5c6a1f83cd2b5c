import { zodResolver } from '@hookform/resolvers/zod';
import { mobileSchema } from '@kitna/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { runWrite } from '../../../infrastructure/writes';
import { createProfileWrite, useUser } from '../../../modules/profile';
import { Button, FormField, Popup } from '../ui';

const resolver = zodResolver(z.object({ phone: mobileSchema }));

type NeedsMobile = (phone: string) => void;

interface MobileNumber {
  /** Goes on at once if the rider's number is known, and else once they have given it. */
  withMobile: (proceed: NeedsMobile) => void;
  mobilePopup: ReactNode;
}

/** The form outlives its popup, so closing that loses nothing typed. */
export const useMobileNumber = (partnerName: string): MobileNumber => {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { phone: '' } });
  const [given, setGiven] = useState<string>();
  const [waiting, setWaiting] = useState<{ proceed: NeedsMobile }>();
  const known = useUser()?.phone ?? given;

  const close = (): void => setWaiting(undefined);
  const submit = (): void =>
    void handleSubmit(({ phone }) => {
      // The booking does not wait for this write.
      void runWrite(createProfileWrite({ phone }));
      setGiven(phone);
      close();
      waiting?.proceed(phone);
    })();

  const popup: ReactElement = (
    <Popup
      title="Your mobile number"
      message={`${partnerName} needs it so that your driver can reach you.`}
      onDismiss={close}
    >
      <FormField
        control={control}
        name="phone"
        label="Mobile number"
        hint="We ask only once. You can change it in Settings."
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label="Save and book" onPress={submit} />
      <Button variant="ghost" label="Not now" onPress={close} />
    </Popup>
  );
  return {
    withMobile: proceed => (known ? proceed(known) : setWaiting({ proceed })),
    mobilePopup: waiting && popup,
  };
};
