import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { ROW_MIN_HEIGHT, SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';

interface Props {
  label: string;
  code: string;
  button?: ReactElement;
}

/** A caption over a monospace value of any length, which is never truncated. */
export function CodeRow({ label, code, button }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={t('components.labelledValue', { label, value: code })}
        style={styles.text}
      >
        <AppText variant="footnote" color="secondaryText">
          {label}
        </AppText>
        <AppText isCode variant="recordTitle">
          {code}
        </AppText>
      </View>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_MIN_HEIGHT,
    paddingLeft: SIDE_MARGIN,
    paddingRight: 8,
  },
  text: { flex: 1, gap: 2, paddingVertical: 8, paddingRight: 8 },
});
