import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFixedLayoutScale } from '@app/hooks/useFixedLayoutScale';
import { useAppSelector } from '@app/redux/hooks';
import { useColors } from '@app/theme/colors';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { selectPrompt } from '../selectors';
import { NewestEntryPanel } from './NewestEntryPanel';
import { PromptPanel } from './PromptPanel';
import { SectionTotalsBar } from './SectionTotalsBar';

const PANEL_HEIGHT = 88;
const TOTALS_BAR_HEIGHT = 56;

/** What the auditor reads at arm's length. Its height is fixed, so a prompt moves nothing. */
export function CountDisplay(): ReactElement {
  const colors = useColors();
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
