import { zodResolver } from '@hookform/resolvers/zod';
import { mobileSchema, nameSchema, type User } from '@kitna/core';
import { deleteField } from 'firebase/firestore';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { getErrorMessage } from '../../infrastructure/failures';
import { writeNow } from '../../infrastructure/writes';
import { riderDocument, useUser } from '../auth';

type ProfileFields = Pick<User, 'name' | 'phone'>;

const profileSchema = z.object({
  name: nameSchema,
  // Left empty, the number is removed, and the next booking asks for one.
  phone: z
    .string()
    .transform(typed => typed.trim() || undefined)
    .pipe(mobileSchema.optional())
    .optional(),
});

const saveProfile = async ({ name, phone }: ProfileFields): Promise<void> => {
  const user = riderDocument();
  await writeNow(transaction => transaction.update(user, { name, phone: phone ?? deleteField() }));
};

interface ProfileForm {
  form: UseFormReturn<ProfileFields>;
  /** A failure becomes the form's root error. */
  save: () => Promise<void>;
}

export const useProfileForm = (): ProfileForm => {
  const user = useUser();
  const form = useForm<ProfileFields>({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: user?.name ?? '', phone: user?.phone ?? '' },
  });
  const showFailure = (error: unknown): void =>
    form.setError('root', { message: getErrorMessage(error) });
  return { form, save: form.handleSubmit(fields => saveProfile(fields).catch(showFailure)) };
};
