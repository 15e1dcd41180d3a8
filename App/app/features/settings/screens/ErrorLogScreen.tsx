import { type ReactElement, useEffect, useState } from 'react';

import { createMessage } from '@shelftally/data/i18n/message';

import { EmptyState, RowGroup, ScreenLayout, ValueRow } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { getErrorLog, type LogRecord } from '@app/logger/errorLog';
import { shareErrorLog } from '@app/logger/shareErrorLog';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

export function ErrorLogScreen({
  navigation,
}: ScreenProps<'ErrorLog'>): ReactElement {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [records, setRecords] = useState<LogRecord[]>([]);

  useEffect(() => {
    void getErrorLog(services).readRecords().then(setRecords);
  }, [services]);

  async function shareLog(): Promise<void> {
    if (await shareErrorLog(services)) return;
    const messages = [createMessage('log.shareFailed')];
    dispatch(announceNotice({ level: 'error', messages }));
  }

  return (
    <ScreenLayout
      title={t('log.title')}
      onBack={navigation.goBack}
      action={{
        label: t('log.share'),
        isDisabled: records.length === 0,
        onPress: shareLog,
      }}
    >
      {records.length === 0 ? (
        <EmptyState message={t('log.empty')} />
      ) : (
        <RowGroup footer={t('log.privacy')}>
          {records
            .map(({ timestamp, operation, error }, index) => (
              <ValueRow
                key={index}
                label={formatDateTime(timestamp)}
                detail={`${operation}: ${error}`}
              />
            ))
            .reverse()}
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
