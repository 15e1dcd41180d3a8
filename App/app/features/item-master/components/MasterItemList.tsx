import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { MasterMetadata } from '@shelftally/data/schema';

import { AppText, RecordList } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';
import { CONTROL_SPACING, SIDE_MARGIN } from '@app/theme/metrics';

import { useItemSearch } from '../hooks/useItemSearch';
import { selectItemCount, selectItemRowGetter } from '../selectors';
import { MasterItemRow } from './MasterItemRow';
import { NoMatchState } from './NoMatchState';
import { SearchBar } from './SearchBar';

export function MasterItemList({
  metadata,
}: {
  metadata: MasterMetadata;
}): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const count = useAppSelector(selectItemCount);
  const getItems = useAppSelector(selectItemRowGetter);
  const search = useItemSearch();
  const { result } = search;

  function describeCount(): string {
    if (!result) return t('common.itemCount', { count });
    return result.isComplete
      ? t('itemMaster.list.matchCount', {
          matchCount: result.matches.length,
          count,
        })
      : t('itemMaster.list.searching');
  }

  const header = (
    <View style={styles.header}>
      <AppText isFigure variant="headline" aria-live="polite">
        {describeCount()}
      </AppText>
      <AppText variant="footnote" color="secondaryText">
        {t('itemMaster.list.imported', { importedAt: metadata.importedAt })}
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
        getRows={limit => result?.matches.slice(0, limit) ?? getItems(limit)}
        getKey={item => item.code}
        renderRow={item => (
          <MasterItemRow
            item={item}
            onPress={() => navigation.navigate('Item', { itemCode: item.code })}
          />
        )}
        scrollResetKey={result?.query}
        header={header}
        emptyState={
          <NoMatchState
            search={search}
            describeNoMatch={query => t('itemMaster.list.noMatch', { query })}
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
