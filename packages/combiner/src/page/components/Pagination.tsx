import type { ReactNode } from 'react';

import { formatNumber } from '../format';

interface Props {
  offset: number;
  limit: number;
  rowCount: number;
  onChange: (offset: number) => void;
}

export function Pagination({
  offset,
  limit,
  rowCount,
  onChange,
}: Props): ReactNode {
  if (rowCount <= limit) return null;
  const end = Math.min(offset + limit, rowCount);
  return (
    <div className="row">
      <span className="grow detail">
        {formatNumber(offset + 1)}–{formatNumber(end)} of{' '}
        {formatNumber(rowCount)}
      </span>
      <button disabled={offset === 0} onClick={() => onChange(offset - limit)}>
        Previous
      </button>
      <button disabled={end === rowCount} onClick={() => onChange(end)}>
        Next
      </button>
    </div>
  );
}
