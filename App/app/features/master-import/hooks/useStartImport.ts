import { useNavigation } from '@react-navigation/native';

import { createMessage } from '@shelftally/data/i18n/message';

import { announceNotice } from '@app/features/notices/thunks';
import { useFilePicker } from '@app/hooks/useFilePicker';
import { useAppDispatch } from '@app/redux/hooks';
import type { PickedFile } from '@app/services/FilePicker';

// A `PickedFile` is not serializable, so it cannot be a route parameter.
let pendingFile: PickedFile | null = null;

/** Returns, once, the file that the import modal was opened for. */
export function takePendingFile(): PickedFile | null {
  const file = pendingFile;
  pendingFile = null;
  return file;
}

/**
 * Returns a function that opens the picker and then the import modal. In the
 * other order, iOS would not present the picker during the modal's transition.
 */
export function useStartImport(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useFilePicker(
    file => {
      pendingFile = file;
      navigation.navigate('ImportMaster');
    },
    () =>
      dispatch(
        announceNotice({
          level: 'error',
          messages: [createMessage('masterImport.screen.unreadableFile')],
        }),
      ),
  );
}
