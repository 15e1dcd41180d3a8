import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { Row } from '../Row/Row';
import { TextField, type TextFieldProps } from '../TextField/TextField';

export interface TextFieldRowProps extends TextFieldProps {
  error?: string | null;
}

export function TextFieldRow({
  error,
  ...fieldProps
}: TextFieldRowProps): ReactElement {
  return (
    <View>
      <Row>
        <AppText
          aria-hidden
          color={fieldProps.editable === false ? 'secondaryText' : 'text'}
          style={styles.label}
        >
          {fieldProps.label}
        </AppText>
        <TextField {...fieldProps} style={styles.field} />
      </Row>
      {error ? (
        <AppText
          role="alert"
          variant="footnote"
          color="red"
          style={styles.error}
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '60%', paddingVertical: 8 },
  field: { flex: 1, minWidth: 0, textAlign: 'right' },
  error: { paddingHorizontal: SIDE_MARGIN, paddingBottom: 10 },
});
