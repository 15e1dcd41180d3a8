import type { ReactNode } from 'react';

import type { Report } from '../../../review/report';
import { useCountQuery } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { ReportSheet } from './ReportSheet';

export function ReportPreview(): ReactNode {
  const { data: report, error, isFetching } = useCountQuery<Report>('report');
  return (
    <>
      <RowGroup title="Report">
        <button
          className="row action"
          disabled={!report || isFetching}
          onClick={() => window.print()}
        >
          <span className="grow">Print report</span>
          <span className="detail">One page, for both signatures</span>
        </button>
        <ErrorBanner error={error} />
      </RowGroup>
      {report && <ReportSheet report={report} />}
    </>
  );
}
