import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';

import { useOverview } from '../../api/queries';
import { downloadFile } from '../../api/requests';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';

const DOWNLOADS = [
  ['csv/detailed', 'Detailed CSV', 'One row per entry'],
  ['csv/summarized', 'Summarized CSV', 'One row per code'],
  ['asc/detailed', 'Detailed ASC', 'Fixed width, one line per entry'],
  ['asc/summarized', 'Summarized ASC', 'Fixed width, one line per code'],
  ['workbook', 'Excel workbook', 'Totals, items and entries; codes stay text'],
] as const;

export function DownloadsGroup(): ReactNode {
  const { isExportable } = useOverview();
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (path: string) => downloadFile(`exports/${path}`),
  });
  return (
    <RowGroup
      title="Download"
      footer={
        isExportable
          ? undefined
          : 'The files and the report are ready once a count has arrived and nothing waits for you.'
      }
    >
      {DOWNLOADS.map(([path, label, description]) => (
        <button
          key={path}
          className="row action"
          disabled={!isExportable || isPending}
          onClick={() => mutate(path)}
        >
          <span className="grow">{label}</span>
          <span className="detail">
            {isPending && variables === path ? 'Preparing…' : description}
          </span>
        </button>
      ))}
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
