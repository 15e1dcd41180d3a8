import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import {
  ActionRow,
  ProgressRow,
  RowGroup,
  TextFieldRow,
} from '@app/components';

import { useTokenDownload } from '../hooks/useTokenDownload';

export function TokenForm(): ReactElement {
  const { email, error, isDownloading, changeEmail, startDownload } =
    useTokenDownload();

  function submitForm(text: string): void {
    // The keyboard would cover the progress and the error.
    Keyboard.dismiss();
    void startDownload(text);
  }

  return (
    <RowGroup
      header="Purchase e-mail"
      footer="The e-mail is sent once with the device ID, and is never stored on this phone."
    >
      <TextFieldRow
        label="E-mail"
        placeholder="Required"
        keyboardType="email-address"
        editable={!isDownloading}
        value={email}
        error={error}
        onChangeText={changeEmail}
        onSubmit={submitForm}
      />
      {isDownloading ? (
        <ProgressRow label="Downloading the token…" />
      ) : (
        <ActionRow label="Download token" onPress={() => submitForm(email)} />
      )}
    </RowGroup>
  );
}
