import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { InputError } from '@shelftally/data/InputError';

import { FormError } from '../../visit/FormError';

interface FieldProps {
  value: string;
  error: Error | null;
  onChange: (value: string) => void;
}

export interface FormControls {
  isPending: boolean;
  /** A rejection that belongs to no field. */
  error: Error | null;
  /** Runs one of the form's requests, and closes the form when it succeeds. */
  submit: (sendRequest: () => Promise<void>) => void;
  close: () => void;
}

interface Form<Name extends string> extends FormControls {
  values: Record<Name, string>;
  getFieldProps: (name: Name) => FieldProps;
}

/** Holds a form's texts. The server validates them, and its reasons appear beside their fields. */
export function useForm<Name extends string>(
  initialValues: Record<Name, string>,
  onClose: () => void,
): Form<Name> {
  const [values, setValues] = useState(initialValues);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
  });
  const fieldErrors = error instanceof FormError ? error.fieldErrors : {};
  return {
    values,
    isPending,
    error: Object.keys(values).some(name => fieldErrors[name]) ? null : error,
    submit: sendRequest => mutate(sendRequest, { onSuccess: onClose }),
    close: onClose,
    getFieldProps: name => ({
      value: values[name],
      error: fieldErrors[name] ? new InputError(fieldErrors[name]) : null,
      onChange: value => setValues(current => ({ ...current, [name]: value })),
    }),
  };
}
