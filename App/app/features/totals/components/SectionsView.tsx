import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatNumber } from '@shelftally/data/format/numbers';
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
} from '@app/components';
import { useFocusedSelector } from '@app/redux/hooks';

import { describeComparisons } from '../describeDifferences';
import { describeTotals } from '../describeTotals';
import { selectSectionReport } from '../selectors';
import { DifferenceLine, DifferenceRow } from './DifferenceLine';
import { NoEntriesState } from './NoEntriesState';
import { GrandTotalBar, TotalsHeader, TotalsRow } from './TotalsTable';

const COLUMN_LABELS = ['Quantity', 'Amount'] as const;

export function SectionsView(): ReactElement {
  const { rows, areaCount, sectionCount, grandTotal, comparisons } =
    useFocusedSelector(selectSectionReport);
  if (rows.length === 0) return <NoEntriesState />;

  const differences = describeComparisons(comparisons);
  const header = (
    <>
      <SummaryTileGroup>
        <SummaryTile
          label={areaCount === 1 ? 'Area' : 'Areas'}
          value={formatNumber(areaCount)}
        />
        <SummaryTile
          label={sectionCount === 1 ? 'Section' : 'Sections'}
          value={formatNumber(sectionCount)}
        />
        <SummaryTile
          label={grandTotal.entryCount === 1 ? 'Entry' : 'Entries'}
          value={formatNumber(grandTotal.entryCount)}
        />
      </SummaryTileGroup>
      {differences.length > 0 && (
        <RowGroup header="Against the outside count">
          {differences.map(description => (
            <DifferenceRow
              key={description.label}
              isBasisVisible
              description={description}
            />
          ))}
        </RowGroup>
      )}
      <TotalsHeader
        hasChevronInset
        title="Section"
        columnLabels={COLUMN_LABELS}
      />
    </>
  );
  return (
    <>
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={getLocationKey}
        renderRow={row => <SectionRow row={row} />}
        header={header}
        footer={
          grandTotal.unpricedEntryCount > 0 && (
            <NoticeBanner
              level="info"
              title="n/a means no price"
              message="Import an item master that lists those codes to price them. Nothing needs recounting."
            />
          )
        }
      />
      <GrandTotalBar
        hasChevronInset
        columnLabels={COLUMN_LABELS}
        title="Grand total"
        {...describeTotals(grandTotal)}
      />
    </>
  );
}

function SectionRow({ row }: { row: ComparedSection }): ReactElement {
  const navigation = useNavigation();
  const { area, section } = row;
  const { detail, figures } = describeTotals(row);
  return (
    <TotalsRow
      title={formatLocation(row)}
      figures={figures}
      columnLabels={COLUMN_LABELS}
      detail={
        row.entryCount === 0
          ? 'No entries. Outside count kept for the recount.'
          : detail
      }
      onPress={() => navigation.navigate('Section', { area, section })}
    >
      {describeComparisons(row).map(description => (
        <DifferenceLine
          key={description.label}
          variant="detail"
          description={description}
        />
      ))}
    </TotalsRow>
  );
}
