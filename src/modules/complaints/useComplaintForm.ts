import { zodResolver } from '@hookform/resolvers/zod';
import {
  complaintFormSchema,
  type Complaint,
  type ComplaintCategory,
  type Ride,
} from '@kitna/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormWrite } from '../../infrastructure/useWrite';
import { createComplaintWrite } from './complaints';
import { getInitialDescription } from './complaintText';

type ComplaintFields = Pick<Complaint, 'category' | 'description'>;

interface ComplaintForm {
  form: UseFormReturn<ComplaintFields>;
  send: () => Promise<void>;
}

export const useComplaintForm = (ride: Ride, category: ComplaintCategory): ComplaintForm => {
  // A retry reuses its key. Edited text needs a new one, or the server could discard the edit.
  const [keysByDescription] = useState(() => new Map<string, string>());
  const form = useForm<ComplaintFields>({
    resolver: zodResolver(complaintFormSchema),
    defaultValues: { category, description: getInitialDescription(ride, category) },
  });
  const send = useFormWrite(form, fields => {
    const complaintKey = keysByDescription.get(fields.description) ?? randomUUID();
    keysByDescription.set(fields.description, complaintKey);
    return createComplaintWrite({ ...fields, rideId: ride.id, complaintKey });
  });
  return { form, send };
};
