import { type ReactNode, useRef } from 'react';

import { useLocalizer } from '../LocalizerContext';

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
  const { t } = useLocalizer();
  const rowRef = useRef<HTMLDivElement>(null);
  if (rowCount <= limit) return null;
  const end = Math.min(offset + limit, rowCount);

  function changeOffset(nextOffset: number): void {
    onChange(nextOffset);
    const list = rowRef.current?.parentElement;
    if (list && list.getBoundingClientRect().top < 0) list.scrollIntoView();
  }

  return (
    <div className="row" ref={rowRef}>
      <span className="grow detail">
        {t('combinerPage.list.range', {
          first: offset + 1,
          last: end,
          total: rowCount,
        })}
      </span>
      <button
        disabled={offset === 0}
        onClick={() => changeOffset(offset - limit)}
      >
        {t('combinerPage.list.previous')}
      </button>
      <button disabled={end === rowCount} onClick={() => changeOffset(end)}>
        {t('combinerPage.list.next')}
      </button>
    </div>
  );
}
