import { useRef } from 'react';

import { getErrorLog } from '@app/logger/errorLog';
import type { PickedFile } from '@app/services/FilePicker';
import { useServices } from '@app/services/ServicesContext';

/** Returns a function that opens the picker. Cancelling calls neither callback. */
export function useFilePicker(
  onPick: (file: PickedFile) => void,
  onError: () => void,
): () => void {
  const services = useServices();
  // The native picker rejects a second request, which a double tap would make.
  const isOpenRef = useRef(false);

  return async () => {
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    const file = await services.filePicker.pickFile().catch(error => {
      getErrorLog(services).logError('pick file', error);
      onError();
      return null;
    });
    isOpenRef.current = false;
    if (file) onPick(file);
  };
}
