import type { ReactElement } from 'react';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';

import { NoticeBanner } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { selectCatalog, selectRestorableEntry } from '../selectors';
import { submitCommand } from '../thunks';

export function RestoreBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectRestorableEntry);
  const catalog = useAppSelector(selectCatalog);
  const localizer = useLocalizer();
  const { t } = localizer;
  if (!entry) return null;
  const name = describeEntry(entry, catalog, localizer).name ?? entry.code;
  return (
    <NoticeBanner
      level="info"
      title={t('inventory.removedEntry.title')}
      message={t('inventory.removedEntry.message', {
        quantity: entry.quantity,
        name,
      })}
      action={{
        label: t('inventory.removedEntry.restore'),
        onPress: () => dispatch(submitCommand(COMMANDS.restoreEntry)),
      }}
    />
  );
}
