import { type ReactNode, useState } from 'react';

import { useChange } from '../../api/queries';
import { TextField } from '../../components/TextField';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  deviceId: string;
  initialName: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSaved?: () => void;
  /** The alternative to submitting. */
  children: ReactNode;
}

export function DeviceNameForm({
  deviceId,
  initialName,
  submitLabel,
  autoFocus,
  onSaved,
  children,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const [name, setName] = useState(initialName);
  const { mutate, error } = useChange('devices');
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        mutate({ deviceId, name }, { onSuccess: onSaved });
      }}
    >
      <TextField
        label={t('combinerDevices.phones.name')}
        value={name}
        error={error}
        autoFocus={autoFocus}
        onChange={setName}
      />
      <button className="primary">{submitLabel}</button>
      {children}
    </form>
  );
}
