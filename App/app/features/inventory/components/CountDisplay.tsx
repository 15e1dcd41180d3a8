import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFixedLayoutScale } from '@app/hooks/useFixedLayoutScale';
import { useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { selectIsNewCountQuestionOpen, selectPrompt } from '../selectors';
import { NewCountPanel } from './NewCountPanel';
import { NewestEntryPanel } from './NewestEntryPanel';
import { PriceDepartmentBar } from './PriceDepartmentBar';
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

  const scale = useFixedLayoutScale();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <PriceDepartmentBar />
      <View style={{ height: PANEL_HEIGHT * scale }}>
        <CurrentPanel />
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

function CurrentPanel(): ReactElement {
  const isNewCountQuestionOpen = useAppSelector(selectIsNewCountQuestionOpen);
  const prompt = useAppSelector(selectPrompt);
  if (isNewCountQuestionOpen) return <NewCountPanel />;
  return prompt ? <PromptPanel prompt={prompt} /> : <NewestEntryPanel />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SIDE_MARGIN,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
  totals: { borderTopWidth: StyleSheet.hairlineWidth },
});
