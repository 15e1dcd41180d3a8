import type { ReactElement } from 'react';

import { NoticeBanner } from '@app/components';
import { selectHasUnsavedSlices } from '@app/redux/commitStatusSlice';
import { useAppSelector } from '@app/redux/hooks';

/** Shown for as long as a write keeps failing. */
export function NotSavedBanner(): ReactElement | null {
  const hasUnsavedSlices = useAppSelector(selectHasUnsavedSlices);
  if (!hasUnsavedSlices) return null;
  return (
    <NoticeBanner
      level="error"
      title="Not saved"
      message="The phone's storage may be full. Keep Shelftally open and export the count or free some space. Saving resumes by itself; do not scan again."
    />
  );
}
