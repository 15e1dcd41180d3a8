import type { ReactNode } from 'react';

import type { SectionStatus } from '../../review/board';
import { useLocalizer } from '../LocalizerContext';

export function StatusLabel({ status }: { status: SectionStatus }): ReactNode {
  const { t } = useLocalizer();
  return (
    <span className="status" data-status={status}>
      {t(`combinerReview.statuses.${status}`)}
    </span>
  );
}
