import type { ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  kind?: 'number' | 'code' | 'time';
  renderCell: (row: Row) => ReactNode;
}

interface Props<Row> {
  columns: Column<Row>[];
  rows: Row[];
}

export function DataTable<Row>({ columns, rows }: Props<Row>): ReactNode {
  return (
    <div className="table-scroller">
      <table>
        <thead>
          <tr>
            {columns.map(({ header, kind }, columnIndex) => (
              <th key={columnIndex} scope="col" className={kind}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, rowIndex) => (
            <tr key={rowIndex}>
              {columns.map(({ kind, renderCell }, columnIndex) => (
                <td key={columnIndex} className={kind}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
