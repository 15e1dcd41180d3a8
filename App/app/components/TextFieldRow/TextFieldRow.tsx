import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEAN_CHARACTER_WIDTH, SIDE_MARGIN } from '@app/theme/metrics';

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
  // A field whose placeholder does not fit beside the label moves below it.
  const flexBasis =
    (fieldProps.placeholder?.length ?? 0) * MEAN_CHARACTER_WIDTH;

  return (
    <View>
      <Row>
        <View style={styles.line}>
          <AppText
            aria-hidden
            color={fieldProps.editable === false ? 'secondaryText' : 'text'}
            style={styles.label}
          >
            {fieldProps.label}
          </AppText>
          <TextField {...fieldProps} style={[styles.field, { flexBasis }]} />
        </View>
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
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  label: { flexShrink: 0, maxWidth: '60%', paddingVertical: 8 },
  field: { flexGrow: 1, flexShrink: 1, minWidth: 0, textAlign: 'right' },
  error: { paddingHorizontal: SIDE_MARGIN, paddingBottom: 10 },
});
