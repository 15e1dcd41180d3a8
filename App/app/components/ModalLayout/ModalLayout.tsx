import {
  type ReactElement,
  type RefObject,
  useContext,
  useRef,
  useState,
} from 'react';
import { Platform, type ScrollViewInstance } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { FIXED_LAYOUT_FONT_SCALE } from '@app/theme/metrics';

import { NoticeBanner } from '../NoticeBanner/NoticeBanner';
import { StrayScanContext } from '../ScanRouter/StrayScanContext';
import { NavigationBar } from '../ScreenLayout/NavigationBar';
import { type ScreenBodyProps, ScreenFrame } from '../ScreenLayout/ScreenFrame';
import { TextButton, type TextButtonProps } from '../TextButton/TextButton';
import { DiscardConfirmation } from './DiscardConfirmation';

interface Props extends ScreenBodyProps {
  title: string;
  /** Omitted when there is nothing left to cancel. */
  onCancel?: () => void;
  confirmAction?: TextButtonProps;
  /** Shows a rejected scan in a banner. The default is true on iOS. */
  isToastHidden?: boolean;
  formState?: {
    /** While true, closing the screen requires a confirmation. */
    isDirty: boolean;
    /** Skips the confirmation. A ref, because a save closes the screen before the next render. */
    isSubmittedRef: RefObject<boolean>;
  };
}

/** On iOS a modal covers the toast, so its screen shows errors inline. */
export function ModalLayout({
  title,
  onCancel,
  confirmAction,
  isToastHidden = Platform.OS === 'ios',
  formState,
  ...bodyProps
}: Props): ReactElement {
  const { t } = useLocalizer();
  const rejectScan = useContext(StrayScanContext);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  function handleConfirm(): void {
    // The action's result or error renders at the top of the content.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    confirmAction?.onPress();
  }

  function handleStrayScan(text: string): void {
    rejectScan(text);
    if (isToastHidden) setRejectedText(text);
  }

  const header = (
    <>
      <NavigationBar
        title={title}
        leftButton={
          onCancel && (
            <TextButton label={t('common.cancel')} onPress={onCancel} />
          )
        }
        rightButton={
          confirmAction && (
            <TextButton isBold {...confirmAction} onPress={handleConfirm} />
          )
        }
      />
      {formState?.isDirty && (
        <DiscardConfirmation isSubmittedRef={formState.isSubmittedRef} />
      )}
      {rejectedText !== null && (
        <NoticeBanner
          level="error"
          title={t('components.rejectedScan.title', { text: rejectedText })}
          message={t('components.rejectedScan.advice')}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          action={{
            label: t('common.dismiss'),
            onPress: () => setRejectedText(null),
          }}
        />
      )}
    </>
  );
  return (
    <StrayScanContext value={handleStrayScan}>
      <ScreenFrame
        header={header}
        scrollViewRef={scrollViewRef}
        {...bodyProps}
      />
    </StrayScanContext>
  );
}
