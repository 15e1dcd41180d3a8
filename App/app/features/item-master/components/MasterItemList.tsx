import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatItemCount } from '@shelftally/data/format/counts';
import { formatNumber } from '@shelftally/data/format/numbers';
import { countRows, type Pages, takeFirstRows } from '@shelftally/data/pages';
import type { MasterItem, MasterMetadata } from '@shelftally/data/schema';

import { AppText, EmptyState, RecordList } from '@app/components';
import { formatDateTime } from '@app/format/dates';
import { CONTROL_SPACING, SIDE_MARGIN } from '@app/theme/metrics';

import { useItemSearch } from '../hooks/useItemSearch';
import { MasterItemRow } from './MasterItemRow';
import { SearchBar } from './SearchBar';

interface Props {
  pages: Pages<MasterItem>;
  metadata: MasterMetadata;
}

export function MasterItemList({ pages, metadata }: Props): ReactElement {
  const search = useItemSearch();
  const { query, matches } = search;
  const itemCountText = formatItemCount(countRows(pages));
  const header = (
    <View style={styles.header}>
      <AppText isFigure variant="headline" aria-live="polite">
        {matches
          ? `${formatNumber(matches.length)} of ${itemCountText}`
          : itemCountText}
      </AppText>
      <AppText variant="footnote" color="secondaryText">
        {`Imported ${formatDateTime(metadata.importedAt)}`}
      </AppText>
      <AppText variant="footnote" color="secondaryText">
        {metadata.fileName}
      </AppText>
    </View>
  );
  return (
    <>
      <SearchBar search={search} />
      <RecordList
        getRows={limit =>
          matches?.slice(0, limit) ?? takeFirstRows(pages, limit)
        }
        getKey={item => item.code}
        renderRow={item => <MasterItemRow item={item} />}
        scrollResetKey={query}
        header={header}
        emptyState={
          <EmptyState
            message={`No item matches "${query.trim()}".`}
            action={{
              label: 'Show all items',
              onPress: () => search.replaceQuery(''),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    marginHorizontal: SIDE_MARGIN * 2,
    marginBottom: CONTROL_SPACING,
  },
});
