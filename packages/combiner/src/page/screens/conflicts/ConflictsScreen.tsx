import type { ReactNode } from 'react';

import type { ConflictRow } from '../../../review/conflicts';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { ConflictItem } from './ConflictItem';

export function ConflictsScreen(): ReactNode {
  return (
    <>
      <RowGroup
        title="To decide"
        footer="Keep one count when a section was recounted. Add them when people shared the section. Until you decide, it is not in the total."
      >
        <PagedList
          name="undecided-conflicts"
          limit={5}
          emptyText="Nothing to decide. A section appears here when two counts hold it."
        >
          {renderConflicts}
        </PagedList>
      </RowGroup>
      <RowGroup title="Decided">
        <PagedList
          name="decided-conflicts"
          limit={5}
          emptyText="No decisions yet."
        >
          {renderConflicts}
        </PagedList>
      </RowGroup>
    </>
  );
}

function renderConflicts(conflicts: ConflictRow[]): ReactNode {
  return conflicts.map(conflict => (
    <ConflictItem key={conflict.id} conflict={conflict} />
  ));
}
