import type { ReactElement } from 'react';

import { NoticeBanner } from '@app/components';

import { describeExportResult } from '../describeExportResult';
import type { ExportResult } from '../shareExportFile';

interface Props {
  result: ExportResult;
  onDismiss?: () => void;
}

export function ExportResultBanner({
  result,
  onDismiss,
}: Props): ReactElement | null {
  if (result.status === 'cancelled') return null;
  return (
    <NoticeBanner
      {...describeExportResult(result)}
      action={onDismiss && { label: 'OK', onPress: onDismiss }}
    />
  );
}
