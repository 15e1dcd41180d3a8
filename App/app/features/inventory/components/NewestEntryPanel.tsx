import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components';
import { selectCatalog } from '@app/features/item-master/selectors';
import { formatAmount, formatNumber } from '@app/format/numbers';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { selectNewestEntry } from '../selectors';

export function NewestEntryPanel(): ReactElement {
  const entry = useFocusedSelector(selectNewestEntry);
  const catalog = useAppSelector(selectCatalog);
  if (!entry) {
    return (
      <View style={styles.panel}>
        <AppText isCompact color="secondaryText">
          The last item counted shows here
        </AppText>
      </View>
    );
  }

  const { name, isUnknown, priceCents } = describeEntry(entry, catalog);
  const quantity = formatNumber(entry.quantity);
  return (
    <View
      accessible
      aria-label={`Newest entry: ${quantity} of ${name ?? entry.code}`}
      style={styles.panel}
    >
      <View style={styles.description}>
        <AppText
          isCompact
          numberOfLines={2}
          isCode={name === null}
          variant="title"
          color={isUnknown ? 'amber' : 'text'}
        >
          {name ?? entry.code}
        </AppText>
        {name !== null && (
          <AppText isCompact isCode variant="footnote" color="secondaryText">
            {priceCents === null
              ? entry.code
              : `${entry.code} · ${formatAmount(priceCents)}`}
          </AppText>
        )}
      </View>
      <AppText
        isCompact
        isFigure
        variant={entry.quantity < 10_000 ? 'display' : 'figure'}
      >
        {quantity}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
  },
  description: { flex: 1, gap: 2 },
});
