import { type ReactNode, useState } from 'react';

import type { DeviceSectionRow } from '../../../review/sectionDetail';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { RemoveSectionDialog, RenameSectionDialog } from './SectionDialogs';

export function DeviceSectionsGroup({
  counts,
}: {
  counts: DeviceSectionRow[];
}): ReactNode {
  const { t } = useLocalizer();
  const [renamedCount, setRenamedCount] = useState<DeviceSectionRow | null>(
    null,
  );
  const [removedCount, setRemovedCount] = useState<DeviceSectionRow | null>(
    null,
  );
  return (
    <RowGroup title={t('combinerReview.section.counts')}>
      {counts.length === 0 && (
        <EmptyState>{t('combinerReview.nothingCounted')}</EmptyState>
      )}
      {counts.map(count => (
        <div className="row" key={count.id}>
          <div className="grow">
            {count.deviceName}
            <div className="detail">
              {t('combinerReview.section.countDetail', {
                count: count.entryCount,
                time: count.lastCountedAt,
              })}
            </div>
          </div>
          <button onClick={() => setRenamedCount(count)}>
            {t('combinerReview.section.rename')}
          </button>
          <button
            className="destructive"
            onClick={() => setRemovedCount(count)}
          >
            {t('combinerReview.section.remove')}
          </button>
        </div>
      ))}
      {renamedCount && (
        <RenameSectionDialog
          count={renamedCount}
          onClose={() => setRenamedCount(null)}
        />
      )}
      {removedCount && (
        <RemoveSectionDialog
          count={removedCount}
          onClose={() => setRemovedCount(null)}
        />
      )}
    </RowGroup>
  );
}
