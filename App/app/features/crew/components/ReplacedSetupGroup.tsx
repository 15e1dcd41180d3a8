import type { ReactElement } from 'react';

import { RowGroup, ValueRow } from '@app/components';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { selectMembership } from '@app/features/pairing/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { selectProgress } from '../selectors';

/** Lists what pairing replaces on the device. */
export function ReplacedSetupGroup(): ReactElement {
  const { t } = useLocalizer();
  const { metadata } = useAppSelector(selectItemMaster);
  const visitName = useAppSelector(state => selectMembership(state)?.visitName);
  const hasUnsentChanges = useAppSelector(selectProgress) === 'unsent';
  return (
    <RowGroup header={t('crew.join.replaced.header')}>
      {visitName !== undefined && (
        <ValueRow
          label={t('crew.join.replaced.crew')}
          labelColor={hasUnsentChanges ? 'amber' : undefined}
          detail={
            hasUnsentChanges
              ? t('crew.join.replaced.crewWithUnsent', { visitName })
              : visitName
          }
        />
      )}
      {metadata && !metadata.receivedVersion && (
        <ValueRow
          label={t('crew.join.replaced.master')}
          detail={t('crew.join.replaced.masterDetail', {
            fileName: metadata.fileName,
          })}
        />
      )}
      <ValueRow
        label={t('crew.join.replaced.rules')}
        detail={t('crew.join.replaced.rulesDetail')}
      />
    </RowGroup>
  );
}
