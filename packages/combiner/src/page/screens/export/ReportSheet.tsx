import type { ReactNode } from 'react';

import { formatCount } from '@shelftally/data/format/counts';
import { formatNumber } from '@shelftally/data/format/numbers';

import type { Report, ReportRow } from '../../../review/report';
import { useOverview } from '../../api/queries';
import { QUANTITY_COLUMN } from '../../components/columns';
import { type Column, DataTable } from '../../components/DataTable';
import { StoreTotal } from '../../components/StoreTotal';
import { formatTimeRange, formatTotalsAmount } from '../../format';
import iconUrl from '../../icon.svg';

export function ReportSheet({ report }: { report: Report }): ReactNode {
  const { countName, deviceCount, conflictCount, master, totals } =
    useOverview();
  const notes = {
    'Sections counted more than once': conflictCount,
    'Gaps in the section numbers': report.gapCount,
    'Dropped sections': report.droppedSectionCount,
    'Excluded uploads': report.excludedUploadCount,
    'Unknown codes': report.unknownCodeCount,
    'Entries with no price': totals.unpricedEntryCount,
  };
  return (
    <article className="report" aria-label="Inventory report">
      <header className="brand">
        <img src={iconUrl} alt="" />
        <div>
          <h2>Inventory report: {countName}</h2>
          <p>
            {formatTimeRange(report.firstCountedAt, report.lastCountedAt)} ·
            counted with Shelftally on {formatCount(deviceCount, 'phone')}
          </p>
          <p>
            {master
              ? `Prices from ${master.fileName}`
              : 'No item master loaded'}
          </p>
        </div>
      </header>
      <StoreTotal />
      <div className="report-tables">
        <DataTable columns={createColumns('Area')} rows={report.areas} />
        {report.departments.length > 0 && (
          <DataTable
            columns={createColumns('Department')}
            rows={report.departments}
          />
        )}
      </div>
      <dl className="report-notes">
        {Object.entries(notes).map(([label, count]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{formatNumber(count)}</dd>
          </div>
        ))}
      </dl>
      {['Auditor', 'Store manager'].map(role => (
        <div key={role} className="signature">
          <span>{role}: name</span>
          <span>Signature</span>
          <span>Date</span>
        </div>
      ))}
    </article>
  );
}

function createColumns(nameHeader: string): Column<ReportRow>[] {
  return [
    { header: nameHeader, renderCell: row => row.name },
    QUANTITY_COLUMN,
    { header: 'Amount', kind: 'number', renderCell: formatTotalsAmount },
  ];
}
