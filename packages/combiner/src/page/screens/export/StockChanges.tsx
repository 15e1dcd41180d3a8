import { type ReactNode, useState } from 'react';

import type { StockLine } from '@shelftally/data/pos/countStock';
import {
  STOCK_LIST_NAMES,
  type StockListName,
} from '@shelftally/data/pos/planStockUpdate';

import type { PosDownload } from '../../../server/posRoutes';
import {
  CODE_COLUMN,
  DESCRIPTION_COLUMN,
  QUANTITY_COLUMN,
} from '../../components/columns';
import { DataTable } from '../../components/DataTable';
import { Pagination } from '../../components/Pagination';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

const LINES_PER_PAGE = 25;

/** The rows that the file sets to zero, and the counted items that it omits. */
export function StockChanges({
  download,
}: {
  download: PosDownload;
}): ReactNode {
  return (
    <>
      {STOCK_LIST_NAMES.filter(name => download[name].length > 0).map(name => (
        // A list of another length starts again at its first page.
        <StockLineGroup
          key={`${name} ${download[name].length}`}
          name={name}
          lines={download[name]}
        />
      ))}
    </>
  );
}

function StockLineGroup({
  name,
  lines,
}: {
  name: StockListName;
  lines: StockLine[];
}): ReactNode {
  const { t } = useLocalizer();
  const [offset, setOffset] = useState(0);
  return (
    <RowGroup
      title={t(`posFile.lists.${name}.title`, { total: lines.length })}
      footer={t(`posFile.lists.${name}.footer`)}
    >
      <DataTable<StockLine>
        columns={[CODE_COLUMN, DESCRIPTION_COLUMN, QUANTITY_COLUMN]}
        rows={lines.slice(offset, offset + LINES_PER_PAGE)}
      />
      <Pagination
        offset={offset}
        limit={LINES_PER_PAGE}
        rowCount={lines.length}
        onChange={setOffset}
      />
    </RowGroup>
  );
}
