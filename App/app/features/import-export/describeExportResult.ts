import { TRIAL_NOTICE } from '@shelftally/data/licence/trialLimit';

import type { NoticeBannerProps } from '@app/components';

import type { ExportResult } from './shareExportFile';

export function describeExportResult(
  result: Exclude<ExportResult, { status: 'cancelled' }>,
): NoticeBannerProps {
  if (result.status === 'failed') {
    return { level: 'error', title: 'Not exported', message: result.message };
  }
  const { status, fileName, isTruncatedByTrial } = result;
  if (isTruncatedByTrial) {
    return {
      level: 'attention',
      title: TRIAL_NOTICE,
      message: `${fileName} holds only part of the count. Unlock Shelftally to export all of it.`,
    };
  }
  if (status === 'dismissed') {
    return {
      level: 'attention',
      title: 'Check that the file arrived',
      message: `${fileName} was written, but the phone did not confirm that it was shared.`,
    };
  }
  return { level: 'success', title: 'Exported', message: fileName };
}
