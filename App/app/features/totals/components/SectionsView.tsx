import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  formatLocation,
  getLocationKey,
} from '@shelftally/data/locations/locationKey';
import type { ComparedSection } from '@shelftally/data/reconciliation/compareSections';

import {
  NoticeBanner,
  RecordList,
  RowGroup,
  SummaryTile,
  SummaryTileGroup,
  ValueRow,
} from '@app/components';
import { selectItemCount } from '@app/features/item-master/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { describeComparisons } from '../describeDifferences';
import { describeTotals } from '../describeTotals';
import { selectSectionReport } from '../selectors';
import { DifferenceLine, DifferenceRow } from './DifferenceLine';
import { NoEntriesState } from './NoEntriesState';
import {
  type ColumnTexts,
  GrandTotalBar,
  TotalsHeader,
  TotalsRow,
} from './TotalsTable';

export function SectionsView(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const navigation = useNavigation();
  const { rows, areaCount, sectionCount, grandTotal, comparisons } =
    useFocusedSelector(selectSectionReport);
  const hasMaster = useAppSelector(selectItemCount) > 0;

  if (rows.length === 0) return <NoEntriesState />;

  const { entryCount, unpricedEntryCount } = grandTotal;
  const hasPricedEntries = unpricedEntryCount < entryCount;
  // A count with no master and no price is a count of quantities.
  const usesPrices = hasMaster || hasPricedEntries;
  const columnLabels = [t('common.quantity'), t('common.amount')] as const;
  const differences = describeComparisons(comparisons, localizer);
  const header = (
    <>
      <SummaryTileGroup>
        <SummaryTile
          label={t('totals.sections.areas', { count: areaCount })}
          value={formatNumber(areaCount)}
        />
        <SummaryTile
          label={t('totals.sections.sections', { count: sectionCount })}
          value={formatNumber(sectionCount)}
        />
        <SummaryTile
          label={t('totals.sections.entries', { count: entryCount })}
          value={formatNumber(entryCount)}
        />
      </SummaryTileGroup>
      {unpricedEntryCount > 0 && usesPrices && (
        <RowGroup>
          <ValueRow
            label={t('totals.unpriced.row')}
            value={t('common.entryCount', { count: unpricedEntryCount })}
            valueColor={hasPricedEntries ? 'amber' : undefined}
            onPress={() => navigation.navigate('UnpricedItems')}
          />
        </RowGroup>
      )}
      {differences.length > 0 && (
        <RowGroup header={t('totals.sections.overallDifference')}>
          {differences.map(description => (
            <DifferenceRow
              key={description.figure}
              isBasisVisible
              description={description}
            />
          ))}
        </RowGroup>
      )}
      <TotalsHeader
        hasChevronInset
        title={t('common.section')}
        columnLabels={columnLabels}
      />
    </>
  );
  return (
    <>
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={getLocationKey}
        renderRow={row => <SectionRow row={row} columnLabels={columnLabels} />}
        header={header}
        footer={
          unpricedEntryCount > 0 &&
          !usesPrices && (
            <NoticeBanner
              level="info"
              title={t('totals.sections.noPriceTitle')}
              message={t('totals.sections.noPriceMessage')}
            />
          )
        }
      />
      <GrandTotalBar
        hasChevronInset
        columnLabels={columnLabels}
        title={t('totals.grandTotal')}
        {...describeTotals(grandTotal, localizer)}
      />
    </>
  );
}

interface RowProps {
  row: ComparedSection;
  columnLabels: ColumnTexts;
}

function SectionRow({ row, columnLabels }: RowProps): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { area, section } = row;
  const { detail, figures } = describeTotals(row, localizer);
  return (
    <TotalsRow
      title={formatLocation(row)}
      figures={figures}
      columnLabels={columnLabels}
      detail={
        row.entryCount === 0 ? localizer.t('totals.sections.noEntries') : detail
      }
      onPress={() => navigation.navigate('Section', { area, section })}
    >
      {describeComparisons(row, localizer).map(description => (
        <DifferenceLine
          key={description.figure}
          variant="detail"
          description={description}
        />
      ))}
    </TotalsRow>
  );
}
