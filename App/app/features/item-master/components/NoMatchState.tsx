import type { ReactElement } from 'react';

import { EmptyState } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import type { ItemSearch } from '../hooks/useItemSearch';

interface Props {
  search: ItemSearch;
  describeNoMatch: (query: string) => string;
}

export function NoMatchState({ search, describeNoMatch }: Props): ReactElement {
  const { t } = useLocalizer();
  return search.result?.isComplete ? (
    <EmptyState
      message={describeNoMatch(search.result.query)}
      action={{
        label: t('itemMaster.list.showAll'),
        onPress: () => search.changeText(''),
      }}
    />
  ) : (
    <EmptyState message={t('itemMaster.list.searching')} />
  );
}
