import { type ReactElement, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { ScanInput, TextFieldHandle } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectCurrentLocation } from '../selectors';
import { submitArea, submitLocationName } from '../thunks';
import { FieldCardRow } from './FieldCardRow';
import { type FinishTrigger, TextFieldCard } from './TextFieldCard';

/** Area leads on to Section, so that a section typed next is not counted as an item. */
export function LocationFields({
  scanInput: { focusScanField },
}: {
  scanInput: ScanInput;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { area, section } = useAppSelector(selectCurrentLocation);
  const sectionFieldRef = useRef<TextFieldHandle>(null);

  function finishArea(
    text: string | null,
    trigger: FinishTrigger,
    scannedText?: string,
  ): void {
    const result =
      text === null ? 'unchanged' : dispatch(submitArea(text, scannedText));
    if (
      result === 'changed' ||
      (result === 'unchanged' && trigger === 'enter')
    ) {
      if (navigation.isFocused()) sectionFieldRef.current?.focus();
    } else if (trigger !== 'blur') {
      focusScanField();
    }
  }

  function finishSection(
    text: string | null,
    trigger: FinishTrigger,
    scannedText?: string,
  ): void {
    if (text !== null) {
      void dispatch(submitLocationName('section', text, scannedText));
    }
    if (trigger !== 'blur') focusScanField();
  }

  return (
    <FieldCardRow>
      <TextFieldCard
        acceptsScans
        label={t('common.area')}
        value={area}
        placeholder={t('inventory.screen.required')}
        isHighlighted={area === ''}
        onFinish={finishArea}
      />
      <TextFieldCard
        ref={sectionFieldRef}
        acceptsScans
        label={t('common.section')}
        value={section}
        placeholder={t('inventory.screen.required')}
        isHighlighted={section === ''}
        onFinish={finishSection}
      />
    </FieldCardRow>
  );
}
