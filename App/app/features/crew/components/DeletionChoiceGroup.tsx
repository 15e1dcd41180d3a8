import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@app/components';
import { selectMembership } from '@app/features/pairing/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

interface Props {
  /** Null until the user has chosen. */
  isKept: boolean | null;
  onChange: (isKept: boolean) => void;
}

/** Asks whether a paired device's deleted entries stay in the store's total. */
export function DeletionChoiceGroup({ isKept, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  // At the next store, the device may still be paired with the last one's visit.
  const visitName = useAppSelector(selectMembership)?.visitName ?? '';
  return (
    <RowGroup
      header={t('crew.deletion.header', { visitName })}
      footer={t('crew.deletion.footer')}
    >
      <ChoiceRow
        hasCircle
        label={t('crew.deletion.keep')}
        detail={t('crew.deletion.keepDetail')}
        isSelected={isKept === true}
        onPress={() => onChange(true)}
      />
      <ChoiceRow
        hasCircle
        label={t('crew.deletion.discard')}
        detail={t('crew.deletion.discardDetail')}
        isSelected={isKept === false}
        onPress={() => onChange(false)}
      />
    </RowGroup>
  );
}
