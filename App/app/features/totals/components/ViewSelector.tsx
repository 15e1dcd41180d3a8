import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import {
  CONTROL_SPACING,
  GROUP_RADIUS,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  SIDE_MARGIN,
} from '@app/theme/metrics';

import type { ViewName } from '../selectors';

interface Props {
  viewNames: readonly ViewName[];
  selectedName: ViewName;
  onSelect: (name: ViewName) => void;
}

export function ViewSelector({
  viewNames,
  selectedName,
  onSelect,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  return (
    <View
      role="radiogroup"
      aria-label={t('totals.viewSelector')}
      style={[styles.selector, { backgroundColor: colors.surface }]}
    >
      {viewNames.map(name => {
        const label = t(`totals.views.${name}`);
        const isSelected = name === selectedName;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && { backgroundColor: colors.tint },
              pressed && styles.pressed,
            ]}
          >
            <AppText
              isCompact
              adjustsFontSizeToFit
              variant="footnote"
              color={isSelected ? 'onAccent' : 'tint'}
              style={styles.label}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    marginHorizontal: SIDE_MARGIN,
    marginBottom: CONTROL_SPACING,
    borderRadius: GROUP_RADIUS,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    borderRadius: GROUP_RADIUS,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { fontWeight: '600' },
});
