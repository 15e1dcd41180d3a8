import { type ReactElement, useRef } from 'react';

import { DestructiveActionRow, ModalLayout, RowGroup } from '@app/components';
import { commitEntryDeletion } from '@app/features/inventory/thunks';
import { useHideToast } from '@app/features/notices/hooks/useHideToast';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';

import { CountGroup } from '../components/CountGroup';
import { EntrySummary } from '../components/EntrySummary';
import { PricingGroup } from '../components/PricingGroup';
import { useEntryEditor } from '../hooks/useEntryEditor';

/** Only Save saves: after an accidental tap on an entry, every scan and its Enter arrive here. */
export function EditEntryScreen({
  navigation,
  route,
}: ScreenProps<'EditEntry'>): ReactElement {
  const { entry, isPricing = false } = route.params;
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const editor = useEntryEditor(entry);
  const isSubmittedRef = useRef(false);
  // Above a keyboard, the toast would cover the fields.
  useHideToast();

  function saveEntry(): void {
    editor.saveForm();
    isSubmittedRef.current = true;
    navigation.goBack();
  }

  function deleteEntry(): void {
    void dispatch(commitEntryDeletion(entry));
    isSubmittedRef.current = true;
    navigation.goBack();
  }

  const pricingGroup = (
    <PricingGroup editor={editor} code={entry.code} autoFocus={isPricing} />
  );
  return (
    <ModalLayout
      isToastHidden
      title={t('entryEditing.title')}
      formState={{ isDirty: editor.isDirty, isSubmittedRef }}
      onCancel={navigation.goBack}
      confirmAction={{
        label: t('common.save'),
        isDisabled: !editor.isValid,
        onPress: saveEntry,
      }}
    >
      <EntrySummary {...editor.preview} />
      {isPricing && pricingGroup}
      <CountGroup editor={editor} autoFocus={!isPricing} />
      {!isPricing && pricingGroup}
      <RowGroup>
        <DestructiveActionRow
          label={t('entryEditing.delete')}
          question={t('entryEditing.deleteQuestion')}
          confirmLabel={t('entryEditing.confirmDelete')}
          onConfirm={deleteEntry}
        />
      </RowGroup>
    </ModalLayout>
  );
}
