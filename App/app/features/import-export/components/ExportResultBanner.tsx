import type { ReactElement } from 'react';

import type { Localizer } from '@shelftally/data/i18n/localizer';
import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import { NoticeBanner, type NoticeBannerProps } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import type { ExportResult } from '../shareExportFile';

interface Props {
  result: ExportResult;
  onDismiss?: () => void;
}

export function ExportResultBanner({
  result,
  onDismiss,
}: Props): ReactElement | null {
  const localizer = useLocalizer();
  if (result.status === 'cancelled') return null;
  const label = localizer.t('exporting.result.acknowledge');
  return (
    <NoticeBanner
      {...describeExportResult(result, localizer)}
      action={onDismiss && { label, onPress: onDismiss }}
    />
  );
}

function describeExportResult(
  result: Exclude<ExportResult, { status: 'cancelled' }>,
  { t, formatText }: Localizer,
): NoticeBannerProps {
  if (result.status === 'failed') {
    return {
      level: 'error',
      title: t('exporting.result.failed'),
      message: formatText(result.message),
    };
  }
  const { status, fileName, isTruncatedByTrial } = result;
  if (isTruncatedByTrial) {
    return {
      level: 'attention',
      title: t('common.trialNotice', { limit: TRIAL_ENTRY_LIMIT }),
      message: t('exporting.result.truncated', { fileName }),
    };
  }
  if (status === 'dismissed') {
    return {
      level: 'attention',
      title: t('exporting.result.dismissedTitle'),
      message: t('exporting.result.dismissed', { fileName }),
    };
  }
  return {
    level: 'success',
    title: t('exporting.result.shared'),
    message: fileName,
  };
}
