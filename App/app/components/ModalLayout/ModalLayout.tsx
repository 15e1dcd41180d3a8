import type { ReactElement } from 'react';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { NavigationBar } from '../ScreenLayout/NavigationBar';
import { type ScreenBodyProps, ScreenFrame } from '../ScreenLayout/ScreenFrame';
import { TextButton, type TextButtonProps } from '../TextButton/TextButton';

interface Props extends ScreenBodyProps {
  title: string;
  /** Omitted when there is nothing left to cancel. */
  onCancel?: () => void;
  confirmAction?: TextButtonProps;
}

/** On iOS a modal covers the toast, so its screen shows errors inline. */
export function ModalLayout({
  title,
  onCancel,
  confirmAction,
  ...bodyProps
}: Props): ReactElement {
  const { t } = useLocalizer();
  const header = (
    <NavigationBar
      title={title}
      leftButton={
        onCancel && <TextButton label={t('common.cancel')} onPress={onCancel} />
      }
      rightButton={confirmAction && <TextButton isBold {...confirmAction} />}
    />
  );
  return <ScreenFrame header={header} {...bodyProps} />;
}
