import type { ReactNode } from 'react';

import type { Localizer } from '@shelftally/data/i18n/localizer';
import type { DisplayText } from '@shelftally/data/i18n/message';

import { useLocalizer } from '../LocalizerContext';

export interface Column<Row> {
  header: DisplayText;
  kind?: 'number' | 'code' | 'time' | 'actions';
  renderCell: (row: Row, localizer: Localizer) => ReactNode;
}

interface Props<Row> {
  columns: Column<Row>[];
  rows: Row[];
}

export function DataTable<Row>({ columns, rows }: Props<Row>): ReactNode {
  const localizer = useLocalizer();
  return (
    <div className="table-scroller">
      <table>
        <thead>
          <tr>
            {columns.map(({ header, kind }, columnIndex) => (
              <th key={columnIndex} scope="col" className={kind}>
                <span
                  className={kind === 'actions' ? 'visually-hidden' : undefined}
                >
                  {localizer.formatText(header)}
                </span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, rowIndex) => (
            <tr key={rowIndex}>
              {columns.map(({ kind, renderCell }, columnIndex) => (
                <td key={columnIndex} className={kind}>
                  {renderCell(row, localizer)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
