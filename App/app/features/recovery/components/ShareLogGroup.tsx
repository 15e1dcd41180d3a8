import { type ReactElement, useState } from 'react';

import { ActionRow, NoticeBanner, RowGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { shareErrorLog } from '@app/logger/shareErrorLog';
import { useServices } from '@app/services/ServicesContext';

/** Needs no store, so it also works when storage does not open. */
export function ShareLogGroup({ footer }: { footer?: string }): ReactElement {
  const { t } = useLocalizer();
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareLog(): Promise<void> {
    setHasFailed(false);
    setHasFailed(!(await shareErrorLog(services)));
  }

  return (
    <>
      {hasFailed && (
        <NoticeBanner level="error" title={t('recovery.shareLogFailed')} />
      )}
      <RowGroup footer={footer}>
        <ActionRow label={t('recovery.shareLog')} onPress={shareLog} />
      </RowGroup>
    </>
  );
}
