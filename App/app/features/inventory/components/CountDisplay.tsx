import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFixedLayoutScale } from '@app/hooks/useFixedLayoutScale';
import { useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { selectPrompt } from '../selectors';
import { NewestEntryPanel } from './NewestEntryPanel';
import { PromptPanel } from './PromptPanel';
import { SectionTotalsBar } from './SectionTotalsBar';

const PANEL_HEIGHT = 88;
const TOTALS_BAR_HEIGHT = 56;

/**
 * The open prompt or the newest entry, over the section's totals. The height is
 * fixed, so that a prompt does not shift the controls below.
 */
export function CountDisplay(): ReactElement {
  const colors = useThemeColors();
  const prompt = useAppSelector(selectPrompt);
  const scale = useFixedLayoutScale();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={{ height: PANEL_HEIGHT * scale }}>
        {prompt ? <PromptPanel prompt={prompt} /> : <NewestEntryPanel />}
      </View>
      <View
        style={[
          styles.totals,
          { height: TOTALS_BAR_HEIGHT * scale, borderColor: colors.separator },
        ]}
      >
        <SectionTotalsBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SIDE_MARGIN,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
  totals: { borderTopWidth: StyleSheet.hairlineWidth },
});
