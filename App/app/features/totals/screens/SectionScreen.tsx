import type { ReactElement } from 'react';

import { formatEntryCount } from '@shelftally/data/format/counts';
import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import {
  findReferenceFigures,
  hasFigures,
} from '@shelftally/data/reconciliation/sectionReferences';
import { getPricedAmount } from '@shelftally/data/totals/totals';

import {
  DestructiveActionRow,
  EmptyState,
  GroupHeader,
  RecordList,
  RowGroup,
  ScreenLayout,
  SummaryTile,
  SummaryTileGroup,
} from '@app/components';
import { ActionPair } from '@app/features/departments/components/ActionPair';
import { EntryRow } from '@app/features/inventory/components/EntryRow';
import { selectReferences } from '@app/features/inventory/selectors';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import type { ScreenProps } from '@app/navigation/routes';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '@app/redux/hooks';

import { ReferenceGroup } from '../components/ReferenceGroup';
import { describeEntryCount } from '../describeTotals';
import { selectSectionDetails } from '../selectors';
import { commitReferenceFigures, deleteSection } from '../thunks';

export function SectionScreen({
  navigation,
  route: { params: location },
}: ScreenProps<'Section'>): ReactElement {
  const dispatch = useAppDispatch();
  const { totals, entries } = useFocusedSelector(state =>
    selectSectionDetails(state, location),
  );
  const figures = findReferenceFigures(
    useAppSelector(selectReferences),
    location,
  );
  const title = formatLocation(location);
  const deletionNote = hasFigures(figures) ? ' The outside count is kept.' : '';

  function confirmDeletion(): void {
    void dispatch(deleteSection(location));
    navigation.goBack();
  }

  const actions = (
    <RowGroup>
      <ActionPair
        actions={[
          {
            label: 'Rename section',
            onPress: () => navigation.navigate('RenameLocation', location),
          },
          {
            label: 'Rename area',
            onPress: () =>
              navigation.navigate('RenameLocation', { area: location.area }),
          },
        ]}
      />
      <DestructiveActionRow
        label="Delete section"
        question={`Delete ${formatEntryCount(entries.length)} in ${title}?${deletionNote}`}
        confirmLabel="Yes, delete"
        onConfirm={confirmDeletion}
      />
    </RowGroup>
  );
  const header = (
    <>
      <NotSavedBanner />
      <SummaryTileGroup>
        <SummaryTile label="Quantity" value={formatNumber(totals.quantity)} />
        <SummaryTile
          label="Amount"
          value={formatAmount(getPricedAmount(totals))}
        />
      </SummaryTileGroup>
      <ReferenceGroup
        totals={totals}
        figures={figures}
        onChange={changes =>
          void dispatch(commitReferenceFigures(location, changes))
        }
      />
      {entries.length > 0 && (
        <>
          {actions}
          <GroupHeader title={describeEntryCount(totals)} />
        </>
      )}
    </>
  );
  return (
    <ScreenLayout hasList title={title} onBack={navigation.goBack}>
      <RecordList
        getRows={limit => entries.slice(0, limit)}
        getKey={entry => entry.id}
        renderRow={entry => <EntryRow entry={entry} />}
        header={header}
        emptyState={
          <EmptyState message="No entries in this section. Count it on the Inventory tab." />
        }
      />
    </ScreenLayout>
  );
}
