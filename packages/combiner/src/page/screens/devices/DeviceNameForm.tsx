import { type ReactNode, useState } from 'react';

import { useChange } from '../../api/queries';
import { TextField } from '../../components/TextField';

interface Props {
  deviceId: string;
  initialName: string;
  submitLabel: string;
  onSaved?: () => void;
  /** The alternative to submitting. */
  children: ReactNode;
}

export function DeviceNameForm({
  deviceId,
  initialName,
  submitLabel,
  onSaved,
  children,
}: Props): ReactNode {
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
        label="Name"
        value={name}
        error={error}
        // A new device's form appears by itself, so it must not take the focus.
        autoFocus={initialName !== ''}
        onChange={setName}
      />
      <button className="primary">{submitLabel}</button>
      {children}
    </form>
  );
}
