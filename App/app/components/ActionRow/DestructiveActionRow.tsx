import { type ReactElement, useState } from 'react';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { RowDivider } from '../RowDivider/RowDivider';
import { ValueRow } from '../ValueRow/ValueRow';
import { ActionRow } from './ActionRow';

interface Props {
  label: string;
  question: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks for confirmation inline, because an alert would receive a scanner's keys. */
export function DestructiveActionRow({
  label,
  question,
  confirmLabel,
  onConfirm,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming) {
    return (
      <ActionRow
        isDestructive
        label={label}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <ValueRow label={question} />
      <RowDivider />
      <ActionRow
        isDestructive
        label={confirmLabel}
        onPress={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
      <RowDivider />
      <ActionRow
        label={t('components.declineConfirmation')}
        onPress={() => setIsConfirming(false)}
      />
    </>
  );
}
