import type { ReactElement } from 'react';

import { TRIAL_NOTICE } from '@shelftally/data/licence/trialLimit';

import { NoticeBanner } from '@app/components';

import type { ExportResult } from '../shareExportFile';

interface Props {
  result: ExportResult;
  onDismiss: () => void;
}

export function ExportResultBanner({
  result,
  onDismiss,
}: Props): ReactElement | null {
  const action = { label: 'OK', onPress: onDismiss };
  if (result.status === 'cancelled') return null;
  if (result.status === 'failed') {
    return (
      <NoticeBanner level="error" title={result.message} action={action} />
    );
  }
  if (result.isCutByTrial) {
    return (
      <NoticeBanner
        level="attention"
        title={TRIAL_NOTICE}
        message="The file holds only part of the count. Unlock Shelftally to export all of it."
        action={action}
      />
    );
  }
  if (result.status === 'dismissed') {
    return (
      <NoticeBanner
        level="attention"
        title="Check that the file arrived"
        message={result.fileName}
        action={action}
      />
    );
  }
  return (
    <NoticeBanner
      level="success"
      title="Exported"
      message={result.fileName}
      action={action}
    />
  );
}
