import type { ReactElement } from 'react';

import { NoticeBanner } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { selectHasUnsavedSlices } from '@app/redux/commitStatusSlice';
import { useAppSelector } from '@app/redux/hooks';

/** Shown for as long as a write keeps failing. */
export function NotSavedBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const hasUnsavedSlices = useAppSelector(selectHasUnsavedSlices);
  if (!hasUnsavedSlices) return null;
  return (
    <NoticeBanner
      level="error"
      title={t('notices.notSaved')}
      message={t('notices.notSavedAdvice')}
    />
  );
}
