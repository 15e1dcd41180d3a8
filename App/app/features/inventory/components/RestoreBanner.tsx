import type { ReactElement } from 'react';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import { formatNumber } from '@shelftally/data/format/numbers';

import { NoticeBanner } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { selectCatalog, selectRestorableEntry } from '../selectors';
import { submitLine } from '../thunks';

export function RestoreBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectRestorableEntry);
  const catalog = useAppSelector(selectCatalog);
  const localizer = useLocalizer();
  if (!entry) return null;
  const name = describeEntry(entry, catalog, localizer).name ?? entry.code;
  return (
    <NoticeBanner
      level="info"
      title="Entry removed"
      message={`${formatNumber(entry.quantity)} × ${name}. Key ${COMMANDS.restoreEntry} to restore it.`}
      action={{
        label: 'Restore',
        onPress: () =>
          dispatch(
            submitLine({ text: COMMANDS.restoreEntry, origin: 'manual' }),
          ),
      }}
    />
  );
}
