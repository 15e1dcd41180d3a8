import { type ReactElement, useRef, useState } from 'react';
import { StackActions } from '@react-navigation/native';

import {
  getAscWarning,
  validateLocationName,
} from '@shelftally/data/locations/locationName';
import {
  getScopeField,
  getScopeName,
} from '@shelftally/data/locations/locationScope';

import {
  ModalLayout,
  NoticeBanner,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useFocusedSelector } from '@app/redux/hooks';

import { selectRenamePreview } from '../selectors';
import { renameLocation } from '../thunks';

export function RenameLocationScreen({
  navigation,
  route: { params: scope },
}: ScreenProps<'RenameLocation'>): ReactElement {
  const { t, formatText } = useLocalizer();
  const dispatch = useAppDispatch();
  const field = getScopeField(scope);
  const oldName = getScopeName(scope);
  const [text, setText] = useState(oldName);
  const isSubmittedRef = useRef(false);
  const { target, mergedEntryCount, isMerge, hasReferences } =
    useFocusedSelector(state => selectRenamePreview(state, scope, text));
  const error = validateLocationName(field, text);
  const newName = getScopeName(target);
  const ascWarning = error ? null : getAscWarning(field, newName);

  function saveName(): void {
    if (newName !== oldName) void dispatch(renameLocation(scope, text));
    isSubmittedRef.current = true;
    // An area's `target` has no section, so it is merged into the route's params.
    navigation.dispatch(StackActions.popTo('Section', target, { merge: true }));
  }

  return (
    <ModalLayout
      title={t(`totals.rename.title.${field}`)}
      formState={{ isDirty: text !== oldName, isSubmittedRef }}
      onCancel={navigation.goBack}
      confirmAction={{
        label: isMerge ? t('totals.rename.merge') : t('totals.rename.rename'),
        isDisabled: error !== null,
        onPress: saveName,
      }}
    >
      <RowGroup
        footer={
          field === 'area'
            ? t('totals.rename.areaHelp', { area: oldName })
            : t('totals.rename.sectionHelp', {
                area: scope.area,
                section: oldName,
              })
        }
      >
        {/* No onSubmit: a stray scan ends in Enter, and must not rename. */}
        <TextFieldRow
          autoFocus
          selectTextOnFocus
          label={t('totals.rename.newName')}
          autoCapitalize="characters"
          value={text}
          error={error && formatText(error)}
          onChangeText={setText}
        />
      </RowGroup>
      {mergedEntryCount > 0 && (
        <NoticeBanner
          level="attention"
          title={t(`totals.rename.hasEntries.${field}`, {
            name: newName,
            count: mergedEntryCount,
          })}
          message={t('totals.rename.mergeMessage', { name: oldName })}
        />
      )}
      {isMerge && hasReferences && (
        <NoticeBanner
          level="attention"
          title={t('totals.rename.referenceTitle')}
          message={t('totals.rename.referenceMessage')}
        />
      )}
      {ascWarning && (
        <NoticeBanner level="attention" title={formatText(ascWarning)} />
      )}
    </ModalLayout>
  );
}
