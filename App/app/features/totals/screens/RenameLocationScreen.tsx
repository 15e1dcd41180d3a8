import { type ReactElement, useState } from 'react';
import { StackActions } from '@react-navigation/native';

import { formatEntryCount } from '@shelftally/data/format/counts';
import {
  getAscWarning,
  LOCATION_FIELD_LABELS,
  validateLocationName,
} from '@shelftally/data/locations/locationName';
import {
  getScopeField,
  getScopeName,
  isInScope,
} from '@shelftally/data/locations/locationScope';
import { planRename } from '@shelftally/data/reconciliation/planRename';
import { moveReferences } from '@shelftally/data/reconciliation/sectionReferences';

import {
  ModalLayout,
  NoticeBanner,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import {
  selectEntryPages,
  selectReferences,
} from '@app/features/inventory/selectors';
import type { ScreenProps } from '@app/navigation/routes';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '@app/redux/hooks';

import { renameLocation } from '../thunks';

export function RenameLocationScreen({
  navigation,
  route: { params: scope },
}: ScreenProps<'RenameLocation'>): ReactElement {
  const dispatch = useAppDispatch();
  const pages = useFocusedSelector(selectEntryPages);
  const references = useAppSelector(selectReferences);
  const field = getScopeField(scope);
  const oldName = getScopeName(scope);
  const [text, setText] = useState(oldName);

  const error = validateLocationName(field, text);
  const { target, mergedEntryCount } = planRename(pages, scope, text);
  const newName = getScopeName(target);
  const ascWarning = error ? null : getAscWarning(field, newName);
  const hasMergedReferences =
    moveReferences(references, scope, target).length < references.length;
  const isMerge = mergedEntryCount > 0 || hasMergedReferences;
  const hasReferences = references.some(
    reference => isInScope(reference, scope) || isInScope(reference, target),
  );

  function saveName(): void {
    if (newName !== oldName) void dispatch(renameLocation(scope, text));
    // An area's `target` has no section, so it is merged into the route's params.
    navigation.dispatch(StackActions.popTo('Section', target, { merge: true }));
  }

  return (
    <ModalLayout
      title={`Rename ${field}`}
      onCancel={navigation.goBack}
      confirmAction={{
        label: isMerge ? 'Merge' : 'Rename',
        isDisabled: error !== null,
        onPress: saveName,
      }}
    >
      <RowGroup
        footer={
          field === 'area'
            ? `Renames area ${oldName} in all of its sections.`
            : `Renames section ${oldName} in area ${scope.area} only.`
        }
      >
        {/* No onSubmit: a stray scan ends in Enter, and must not rename. */}
        <TextFieldRow
          autoFocus
          selectTextOnFocus
          label="New name"
          autoCapitalize="characters"
          value={text}
          error={error}
          onChangeText={setText}
        />
      </RowGroup>
      {mergedEntryCount > 0 && (
        <NoticeBanner
          level="attention"
          title={`${LOCATION_FIELD_LABELS[field]} ${newName} already has ${formatEntryCount(mergedEntryCount)}`}
          message={`Merge moves the entries of ${oldName} into it. This cannot be undone.`}
        />
      )}
      {isMerge && hasReferences && (
        <NoticeBanner
          level="attention"
          title="Check the outside count afterwards"
          message="Merged sections get the sum of the outside figures that you typed, even if only one has them."
        />
      )}
      {ascWarning ? (
        <NoticeBanner level="attention" title={ascWarning} />
      ) : null}
    </ModalLayout>
  );
}
