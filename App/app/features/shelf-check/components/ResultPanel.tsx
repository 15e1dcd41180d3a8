import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ShelfCheckState } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import { RowDivider } from '@app/components';
import { useColors } from '@app/theme/colors';
import {
  FIXED_LAYOUT_FONT_SCALE,
  GROUP_RADIUS,
  SIDE_MARGIN,
} from '@app/theme/metrics';

import { ResultHeadline } from './ResultHeadline';
import { ScannedCodeRow } from './ScannedCodeRow';

const PANEL_HEIGHT = 204;

/** What the user reads at arm's length. Its height is fixed, so a scan moves nothing. */
export function ResultPanel({
  pendingProductCode,
  results,
}: ShelfCheckState): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), FIXED_LAYOUT_FONT_SCALE);
  // Beside a new product, the previous pair's result would be misread.
  const result = pendingProductCode === null ? results[0] : undefined;
  return (
    <View
      style={[
        styles.panel,
        { height: PANEL_HEIGHT * scale, backgroundColor: colors.surface },
      ]}
    >
      <ResultHeadline
        result={result}
        hasPendingProduct={pendingProductCode !== null}
      />
      <ScannedCodeRow
        label="Product"
        code={pendingProductCode ?? result?.productCode}
      />
      <RowDivider />
      <ScannedCodeRow label="Shelf label" code={result?.shelfCode} />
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
