import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextButton } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';

import { selectCatalog, selectPriceDepartmentNumber } from '../selectors';
import { countByPrice } from '../thunks';

/** The department of keyed price lines, shown only while counting by price. */
export function PriceDepartmentBar(): ReactElement | null {
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const number = useAppSelector(selectPriceDepartmentNumber);
  const catalog = useAppSelector(selectCatalog);
  if (number === null) return null;
  const name = catalog.departmentNamesByNumber.get(number);
  return (
    <View style={[styles.bar, { borderColor: colors.separator }]}>
      <AppText
        isCompact
        aria-live="polite"
        variant="recordTitle"
        adjustsFontSizeToFit
        numberOfLines={2}
        style={styles.title}
      >
        {name === undefined
          ? t('inventory.priceDepartment.numbered', { number })
          : t('inventory.priceDepartment.named', { name, number })}
      </AppText>
      <TextButton
        label={t('inventory.priceDepartment.stop')}
        onPress={() => dispatch(countByPrice(null))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, fontWeight: '600' },
});
