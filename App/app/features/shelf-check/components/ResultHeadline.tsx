import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMessage } from '@shelftally/data/i18n/message';
import type { ShelfCheckResult } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import { AppText, Icon } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import { SIDE_MARGIN } from '@app/theme/metrics';

import {
  describeCheckResult,
  type ResultDescription,
} from '../describeCheckResult';

const READY: ResultDescription = {
  title: createMessage('shelfCheck.ready'),
  color: 'secondaryText',
  icon: 'barcode-scan',
};
const AWAITING_LABEL: ResultDescription = {
  title: createMessage('shelfCheck.awaitingLabel'),
  color: 'tint',
  icon: 'tag-outline',
};

interface Props {
  result: ShelfCheckResult | undefined;
  hasPendingProduct: boolean;
}

export function ResultHeadline({
  result,
  hasPendingProduct,
}: Props): ReactElement {
  const { formatText } = useLocalizer();
  const colors = useThemeColors();
  const prompt = hasPendingProduct ? AWAITING_LABEL : READY;
  const { title, color, icon } = result ? describeCheckResult(result) : prompt;
  return (
    <View
      accessible
      role="status"
      aria-label={formatText(title)}
      aria-live="assertive"
      style={[styles.headline, { backgroundColor: colors[color] }]}
    >
      <Icon name={icon} color="onAccent" size={result ? 44 : 28} />
      <AppText
        isCompact
        adjustsFontSizeToFit
        numberOfLines={result ? 1 : 2}
        variant={result ? 'display' : 'figure'}
        color="onAccent"
        style={styles.title}
      >
        {formatText(title)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flex: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SIDE_MARGIN,
  },
  title: { flexShrink: 1 },
});
