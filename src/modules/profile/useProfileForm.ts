import { zodResolver } from '@hookform/resolvers/zod';
import { mobileSchema, nameSchema } from '@kitna/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useFormWrite } from '../../infrastructure/useWrite';
import { createProfileWrite } from './profile';
import type { ProfileFields } from './profileApi';
import { useUser } from './useProfileStore';

const profileSchema = z.object({
  name: nameSchema,
  // An empty field removes the number, and the next booking asks for one.
  phone: z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(mobileSchema.optional())
    .optional(),
});

interface ProfileForm {
  form: UseFormReturn<ProfileFields>;
  save: () => Promise<void>;
}

/** Saves only the fields that the rider changed, which preserves another phone's edit of the rest. */
export const useProfileForm = (): ProfileForm => {
  const [initialUser] = useState(useUser());
  const form = useForm<ProfileFields>({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: initialUser?.name ?? '', phone: initialUser?.phone ?? '' },
  });
  const save = useFormWrite(form, ({ name, phone }) =>
    createProfileWrite({
      ...(name !== initialUser?.name && { name }),
      ...(phone !== initialUser?.phone && { phone }),
    }),
  );
  return { form, save };
};
