import type { ReactElement } from 'react';

import { EmptyState } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import type { ItemSearch } from '../hooks/useItemSearch';

export function NoMatchState({ search }: { search: ItemSearch }): ReactElement {
  const { t } = useLocalizer();
  return search.result?.isComplete ? (
    <EmptyState
      message={t('itemMaster.list.noMatch', { query: search.result.query })}
      action={{
        label: t('itemMaster.list.showAll'),
        onPress: () => search.changeText(''),
      }}
    />
  ) : (
    <EmptyState message={t('itemMaster.list.searching')} />
  );
}
