import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import {
  ActionRow,
  ProgressRow,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import { useTokenDownload } from '../hooks/useTokenDownload';

export function TokenForm(): ReactElement {
  const { t } = useLocalizer();
  const { email, error, isDownloading, changeEmail, startDownload } =
    useTokenDownload();

  function submitForm(text: string): void {
    // The keyboard would cover the progress and the error.
    Keyboard.dismiss();
    void startDownload(text);
  }

  return (
    <RowGroup
      header={t('licence.form.header')}
      footer={t('licence.form.footer')}
    >
      <TextFieldRow
        label={t('licence.form.email')}
        placeholder={t('licence.form.placeholder')}
        keyboardType="email-address"
        editable={!isDownloading}
        value={email}
        error={error && t(`licence.errors.${error}`)}
        onChangeText={changeEmail}
        onSubmit={submitForm}
      />
      {isDownloading ? (
        <ProgressRow label={t('licence.form.downloading')} />
      ) : (
        <ActionRow
          label={t('licence.form.download')}
          onPress={() => submitForm(email)}
        />
      )}
    </RowGroup>
  );
}
