import type { ReactElement } from 'react';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import { compareSection } from '@shelftally/data/reconciliation/compareSections';
import { hasFigures } from '@shelftally/data/reconciliation/sectionReferences';

import {
  ActionPair,
  DestructiveActionRow,
  EmptyState,
  GroupHeader,
  RecordList,
  RowGroup,
  ScreenLayout,
  ValueRow,
} from '@app/components';
import { EntryRow } from '@app/features/inventory/components/EntryRow';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useFocusedSelector } from '@app/redux/hooks';

import { DifferenceRow } from '../components/DifferenceLine';
import { SectionTiles } from '../components/SectionTiles';
import { describeComparisons } from '../describeDifferences';
import { describeEntryCount } from '../describeTotals';
import { selectSectionDetails } from '../selectors';
import { deleteSection } from '../thunks';

export function SectionScreen({
  navigation,
  route: { params: location },
}: ScreenProps<'Section'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const { totals, entries, figures } = useFocusedSelector(state =>
    selectSectionDetails(state, location),
  );
  const title = formatLocation(location);

  function confirmDeletion(): void {
    void dispatch(deleteSection(location));
    navigation.goBack();
  }

  const actions = (
    <RowGroup>
      <ActionPair
        actions={[
          {
            label: t('totals.rename.title.section'),
            onPress: () => navigation.navigate('RenameLocation', location),
          },
          {
            label: t('totals.rename.title.area'),
            onPress: () =>
              navigation.navigate('RenameLocation', { area: location.area }),
          },
        ]}
      />
      <DestructiveActionRow
        label={t('totals.section.delete')}
        question={t(
          hasFigures(figures)
            ? 'totals.section.deleteQuestionWithReference'
            : 'totals.section.deleteQuestion',
          { count: entries.length, location: title },
        )}
        confirmLabel={t('totals.section.confirmDelete')}
        onConfirm={confirmDeletion}
      />
    </RowGroup>
  );
  const header = (
    <>
      <NotSavedBanner />
      <SectionTiles totals={totals} />
      <RowGroup>
        <ValueRow
          label={t('totals.reference.row')}
          onPress={() => navigation.navigate('Reference', location)}
        />
        {describeComparisons(compareSection(totals, figures), localizer).map(
          description => (
            <DifferenceRow key={description.figure} description={description} />
          ),
        )}
      </RowGroup>
      {entries.length > 0 && (
        <>
          {actions}
          <GroupHeader title={describeEntryCount(totals, localizer)} />
        </>
      )}
    </>
  );
  return (
    <ScreenLayout hasList title={title} onBack={navigation.goBack}>
      <RecordList
        getRows={limit => entries.slice(0, limit)}
        getKey={entry => entry.id}
        renderRow={entry => <EntryRow isPriced entry={entry} />}
        header={header}
        emptyState={<EmptyState message={t('totals.section.empty')} />}
      />
    </ScreenLayout>
  );
}
