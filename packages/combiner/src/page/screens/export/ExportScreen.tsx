import type { ReactNode } from 'react';

import { formatCount } from '@shelftally/data/format/counts';

import { useOverview } from '../../api/queries';
import { BlockersBanner } from '../../components/BlockersBanner';
import { NoticeBanner } from '../../components/NoticeBanner';
import { DownloadsGroup } from './DownloadsGroup';
import { ReportPreview } from './ReportPreview';

export function ExportScreen(): ReactNode {
  const { isExportable, warningCount } = useOverview();
  return (
    <>
      <BlockersBanner />
      {warningCount > 0 && (
        <NoticeBanner tone="warning">
          Check the count before you leave the store.
          <a href="#checks">See {formatCount(warningCount, 'warning')}</a>
        </NoticeBanner>
      )}
      <DownloadsGroup />
      {isExportable && <ReportPreview />}
    </>
  );
}
