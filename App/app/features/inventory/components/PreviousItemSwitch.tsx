import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ToggleSwitch } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS } from '@app/theme/metrics';

import { selectIsPreviousItemOn } from '../selectors';
import { setPreviousItemOn } from '../thunks';

export function PreviousItemSwitch(): ReactElement {
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const label = useLocalizer().t('inventory.screen.previousItem');
  const isOn = useAppSelector(selectIsPreviousItemOn);
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <ToggleSwitch
        label={label}
        isOn={isOn}
        onChange={value => dispatch(setPreviousItemOn(value))}
      >
        <AppText
          adjustsFontSizeToFit
          isCompact
          aria-hidden
          numberOfLines={2}
          variant="footnote"
          color="secondaryText"
          style={styles.label}
        >
          {label}
        </AppText>
      </ToggleSwitch>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '50%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: GROUP_RADIUS,
  },
  label: { flex: 1 },
});
