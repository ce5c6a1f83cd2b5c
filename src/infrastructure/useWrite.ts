import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ValidationError } from './failures';
import { runWrite, type Write, type WriteFailure, type WriteOutcome } from './writes';

interface WriteRunner {
  submitWrite: (write: Write) => Promise<WriteOutcome>;
  status: 'idle' | 'pending' | WriteOutcome['status'];
  /** Set while `status` is `failed` or `unknown`. The component shows its `message`. */
  failure?: WriteFailure;
}

/**
 * Runs writes for a component. If the component has unmounted or its screen has lost the focus by
 * the time one fails, the failure is shown over whichever screen is open.
 */
export const useWrite = (): WriteRunner => {
  const navigation = useNavigation();
  const [state, setState] = useState<Omit<WriteRunner, 'submitWrite'>>({ status: 'idle' });
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const submitWrite = async (write: Write): Promise<WriteOutcome> => {
    setState({ status: 'pending' });
    const outcome = await runWrite(write, () => isMountedRef.current && navigation.isFocused());
    setState({ status: outcome.status, failure: outcome.status === 'done' ? undefined : outcome });
    return outcome;
  };

  return { ...state, submitWrite };
};

/** Returns the submit handler of `form`. A failure becomes a field's error, or the root error. */
export const useFormWrite = <Fields extends FieldValues>(
  form: UseFormReturn<Fields>,
  createWrite: (fields: Fields) => Write,
): (() => Promise<void>) => {
  const { submitWrite } = useWrite();
  return form.handleSubmit(async fields => {
    const outcome = await submitWrite(createWrite(fields));
    if (outcome.status === 'done') return;
    const { error, message } = outcome;
    if (error instanceof ValidationError && error.field)
      form.setError(error.field as Path<Fields>, { message: error.message });
    else form.setError('root', { message });
  });
};
