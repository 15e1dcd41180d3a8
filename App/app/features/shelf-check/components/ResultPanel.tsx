import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import type { ShelfCheckState } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import { RowDivider } from '@app/components';
import { useFixedLayoutScale } from '@app/hooks/useFixedLayoutScale';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { ResultHeadline } from './ResultHeadline';
import { ScannedCodeRow } from './ScannedCodeRow';

const PANEL_HEIGHT = 204;

interface Props extends ShelfCheckState {
  onCancel: () => void;
}

/**
 * The latest result and its two codes. The height is fixed, so that a scan does
 * not shift the controls below.
 */
export function ResultPanel({
  pendingProductCode,
  results,
  onCancel,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const scale = useFixedLayoutScale();
  const hasPendingProduct = pendingProductCode !== null;
  // Beside a new product, the previous pair's result would be misread.
  const result = hasPendingProduct ? undefined : results[0];
  const cancelAction = {
    label: t('shelfCheck.cancel', { keys: COMMANDS.cancelPrompt }),
    onPress: onCancel,
  };
  return (
    <View
      style={[
        styles.panel,
        { height: PANEL_HEIGHT * scale, backgroundColor: colors.surface },
      ]}
    >
      <ResultHeadline result={result} hasPendingProduct={hasPendingProduct} />
      <ScannedCodeRow
        label={t('shelfCheck.product')}
        code={pendingProductCode ?? result?.productCode}
      />
      <RowDivider />
      <ScannedCodeRow
        label={t('shelfCheck.shelfLabel')}
        code={result?.shelfCode}
        action={hasPendingProduct ? cancelAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: SIDE_MARGIN,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
});
