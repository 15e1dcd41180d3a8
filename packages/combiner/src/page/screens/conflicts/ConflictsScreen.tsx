import type { ReactNode } from 'react';

import { getLocationKey } from '@shelftally/data/locations/locationKey';

import type { ConflictRow } from '../../../review/conflicts';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { ConflictItem } from './ConflictItem';
import { PriceConflictsGroup } from './PriceConflictsGroup';

export function ConflictsScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <>
      <PriceConflictsGroup />
      <RowGroup
        title={t('combinerDevices.conflicts.undecidedTitle')}
        footer={t('combinerDevices.conflicts.undecidedFooter')}
      >
        <PagedList
          name="undecided-conflicts"
          limit={5}
          emptyText={t('combinerDevices.conflicts.undecidedEmpty')}
        >
          {renderConflicts}
        </PagedList>
      </RowGroup>
      <RowGroup title={t('combinerDevices.conflicts.decidedTitle')}>
        <PagedList
          name="decided-conflicts"
          limit={5}
          emptyText={t('combinerDevices.conflicts.decidedEmpty')}
        >
          {renderConflicts}
        </PagedList>
      </RowGroup>
    </>
  );
}

function renderConflicts(conflicts: ConflictRow[]): ReactNode {
  return conflicts.map(conflict => (
    <ConflictItem key={getLocationKey(conflict)} conflict={conflict} />
  ));
}
