import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

interface Props {
  /** Null until the user has chosen. */
  isKept: boolean | null;
  onChange: (isKept: boolean) => void;
}

/** Asks whether a paired device's deleted entries stay in the store's total. */
export function DeletionChoiceGroup({ isKept, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <RowGroup
      header={t('crew.deletion.header')}
      footer={t('crew.deletion.footer')}
    >
      <ChoiceRow
        label={t('crew.deletion.keep')}
        detail={t('crew.deletion.keepDetail')}
        isSelected={isKept === true}
        onPress={() => onChange(true)}
      />
      <ChoiceRow
        label={t('crew.deletion.discard')}
        detail={t('crew.deletion.discardDetail')}
        isSelected={isKept === false}
        onPress={() => onChange(false)}
      />
    </RowGroup>
  );
}
