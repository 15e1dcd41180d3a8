import { useEffect, useState } from 'react';

import type { PairingCode } from '@shelftally/data/pairing/pairingCode';
import {
  formatPairingAddress,
  type PairingForm,
  type PairingFormErrors,
  type PairingInput,
  parsePairingForm,
} from '@shelftally/data/pairing/pairingForm';

import type { TextFieldRowProps } from '@app/components';
import { selectDeviceName } from '@app/features/pairing/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { selectUploadTarget } from '../selectors';

interface PairingFormControls {
  getFieldProps: (
    name: keyof PairingForm,
  ) => Pick<TextFieldRowProps, 'value' | 'error' | 'onChangeText'>;
  /** Returns null, and shows the errors, when a field is invalid. */
  validateForm: () => PairingInput | null;
}

/** Each new `pairingCode` replaces the address and the PIN. */
export function usePairingForm(
  pairingCode: PairingCode | undefined,
): PairingFormControls {
  const { formatText } = useLocalizer();
  const deviceName = useAppSelector(selectDeviceName);
  const target = useAppSelector(selectUploadTarget);
  const [form, setForm] = useState<PairingForm>({
    name: deviceName,
    address: target ? formatPairingAddress(target) : '',
    pin: '',
  });
  const [errors, setErrors] = useState<PairingFormErrors>({});

  useEffect(() => {
    if (!pairingCode) return;
    setForm(({ name }) => ({
      name,
      address: formatPairingAddress(pairingCode),
      pin: pairingCode.pin,
    }));
    setErrors({});
  }, [pairingCode]);

  return {
    getFieldProps: name => ({
      value: form[name],
      error: errors[name] && formatText(errors[name]),
      onChangeText: text => {
        setForm(current => ({ ...current, [name]: text }));
        setErrors(current => ({ ...current, [name]: undefined }));
      },
    }),
    validateForm: () => {
      const result = parsePairingForm(form);
      if (!('errors' in result)) return result;
      setErrors(result.errors);
      return null;
    },
  };
}
