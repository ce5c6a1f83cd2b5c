import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Path, type UseFormReturn } from 'react-hook-form';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { BackButton } from '../../navigation/HeaderButtons';
import { OfflineBanner } from '../connection/OfflineBanner';
import { Button, FieldError, FormField, Screen } from '../ui';

interface Person {
  name: string;
  phone?: string;
}

interface PersonFormProps<Fields extends Person> {
  title: string;
  form: UseFormReturn<Fields>;
  save: () => Promise<void>;
  saveLabel: string;
  phoneHint: string;
  /** The person is the rider, so the phone may fill the fields in. */
  isOwnProfile?: boolean;
  /** The person has been deleted, which closes the screen. */
  isDeleted?: boolean;
  trailing?: ReactNode;
  /** Above the fields. */
  children?: ReactNode;
}

/** A whole screen that edits a name and a mobile number, and closes once they are saved. */
export const PersonForm = <Fields extends Person>({
  form: { control, setFocus },
  save,
  saveLabel,
  phoneHint,
  isOwnProfile,
  isDeleted = false,
  children,
  ...header
}: PersonFormProps<Fields>): ReactElement => {
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [name, phone] = ['name' as Path<Fields>, 'phone' as Path<Fields>];
  const submitForm = (): void => void (isSubmitting || save());
  const footer = (
    <>
      <FieldError>{errors.root?.message}</FieldError>
      <Button label={saveLabel} busy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen {...header} scrolls leading={<BackButton />} footer={footer}>
      <OfflineBanner consequence="Changes can’t be saved until you reconnect." />
      {children}
      <FormField
        control={control}
        name={name}
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isOwnProfile ? 'name' : 'off'}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus(phone)}
      />
      <FormField
        control={control}
        name={phone}
        label="Mobile number"
        hint={phoneHint}
        keyboardType="phone-pad"
        autoComplete={isOwnProfile ? 'tel' : 'off'}
        onSubmitEditing={submitForm}
      />
      <DiscardGuard
        isDirty={isDirty && !isSubmitting}
        isFinished={isSubmitSuccessful || isDeleted}
      />
    </Screen>
  );
};
