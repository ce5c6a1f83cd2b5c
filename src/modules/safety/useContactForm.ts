import { zodResolver } from '@hookform/resolvers/zod';
import { contactSchema, type TrustedContact } from '@kitna/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormWrite } from '../../infrastructure/useWrite';
import type { ContactFields } from './contactRules';
import { createSaveContactWrite } from './contacts';
import { useContacts } from './hooks';

interface ContactForm {
  form: UseFormReturn<ContactFields>;
  save: () => Promise<void>;
}

export const useContactForm = (original?: TrustedContact): ContactForm => {
  const [knownContacts] = useState(useContacts() ?? []);
  const form = useForm<ContactFields>({
    resolver: zodResolver(contactSchema),
    defaultValues: { name: original?.name ?? '', phone: original?.phone ?? '' },
  });
  const save = useFormWrite(form, fields =>
    createSaveContactWrite({ fields, original, knownContacts }),
  );
  return { form, save };
};
