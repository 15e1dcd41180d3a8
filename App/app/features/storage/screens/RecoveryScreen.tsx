import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import {
  ActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { formatEntryCount } from '@app/format/counts';
import { useAppSelector } from '@app/redux/hooks';

import { NotSavedBanner } from '../components/NotSavedBanner';

/** Replaces the navigator after a rendering error. The store is unaffected. */
export function RecoveryScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const entryCount = useAppSelector(selectEntryCount);
  return (
    <ScreenLayout title="Shelftally">
      <NoticeBanner
        level="error"
        title="This screen stopped working"
        message={`Your count of ${formatEntryCount(entryCount)} is intact. Scans are not counted until you go back.`}
      />
      <NotSavedBanner />
      <RowGroup footer={`For support: ${String(error)}`}>
        <ActionRow
          label="Back to counting"
          onPress={() => resetErrorBoundary()}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
