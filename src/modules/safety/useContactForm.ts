import { zodResolver } from '@hookform/resolvers/zod';
import { contactSchema, type TrustedContact } from '@kitna/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../infrastructure/failures';
import { saveContact } from './contacts';
import type { ContactFields, ContactProblem } from './contactSlots';

interface ContactForm {
  form: UseFormReturn<ContactFields>;
  /** A failure becomes the form's root error. */
  save: () => Promise<void>;
}

const asProblem = (error: unknown): ContactProblem => ({
  field: 'root',
  message: getErrorMessage(error),
});

export const useContactForm = (edited?: TrustedContact): ContactForm => {
  const form = useForm<ContactFields>({
    resolver: zodResolver(contactSchema),
    defaultValues: { name: edited?.name ?? '', phone: edited?.phone ?? '' },
  });
  const save = form.handleSubmit(async fields => {
    const problem = await saveContact(fields, edited).catch(asProblem);
    if (problem) form.setError(problem.field, { message: problem.message });
  });
  return { form, save };
};
