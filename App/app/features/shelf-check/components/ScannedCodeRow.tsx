import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextButton, type TextButtonProps } from '@app/components';
import { describeEntry } from '@app/features/inventory/describeEntry';
import { selectCatalog } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';
import { SIDE_MARGIN } from '@app/theme/metrics';

interface Props {
  label: string;
  code: string | undefined;
  action?: TextButtonProps;
}

/** One code of a pair, with its description and price when the master has them. */
export function ScannedCodeRow({ label, code, action }: Props): ReactElement {
  const catalog = useAppSelector(selectCatalog);
  const localizer = useLocalizer();
  const { t, formatPrice } = localizer;
  const { name, isUnknown, unitPrice } = code
    ? describeEntry({ code, unknown: false }, catalog, localizer)
    : { name: t('shelfCheck.notScanned'), isUnknown: false, unitPrice: null };
  const price = unitPrice === null ? null : formatPrice(unitPrice);
  const nameColor = isUnknown ? 'amber' : 'text';
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={t('components.labelledValue', {
          label,
          value: [name, code, price].filter(Boolean).join(', '),
        })}
        style={styles.description}
      >
        <AppText isCompact variant="footnote" color="secondaryText">
          {label}
          {code && name !== null ? (
            <AppText isCode variant="detail" color="secondaryText">
              {` ${code}`}
            </AppText>
          ) : null}
        </AppText>
        <AppText
          adjustsFontSizeToFit={!code}
          isCompact
          isCode={name === null}
          variant={code ? 'headline' : 'body'}
          color={code ? nameColor : 'secondaryText'}
        >
          {name ?? code}
        </AppText>
      </View>
      {price !== null && (
        <AppText aria-hidden isCompact isFigure variant="figure">
          {price}
        </AppText>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIDE_MARGIN,
  },
  description: { flex: 1, gap: 2 },
});
