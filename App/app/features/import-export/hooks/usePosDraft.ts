import { useEffect, useRef } from 'react';

import type { BatchJob } from '@shelftally/data/batchJob';
import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import { draftCodeList } from '@shelftally/data/pos/draftCodeList';
import { draftFilledExport } from '@shelftally/data/pos/draftFilledExport';
import type { PosDraft } from '@shelftally/data/pos/posDraft';
import type { PosSelections } from '@shelftally/data/pos/posQuestions';
import { checkFileSize } from '@shelftally/data/tables/limits';

import { runInBatches } from '@app/jobs/runInBatches';
import { useJob } from '@app/jobs/useJob';
import { getErrorLog } from '@app/logger/errorLog';
import { useFocusedSelector } from '@app/redux/hooks';
import type { PickedFile } from '@app/services/FilePicker';
import { useServices } from '@app/services/ServicesContext';

import { selectCountSource } from '../selectors';

interface DraftResult {
  draft?: PosDraft | null;
  error?: DisplayText;
}

/**
 * Drafts `file` with the quantities filled in or, for no `file`, the code list.
 * It does so again whenever a selection or the counted departments change. `file`
 * is read once, and must stay the same while the component is mounted.
 */
export function usePosDraft(
  file: PickedFile | null,
  selections: PosSelections,
): DraftResult & { isRunning: boolean } {
  const services = useServices();
  const source = useFocusedSelector(selectCountSource);
  const { isRunning, result, startJob } = useJob<DraftResult>();
  const bytesRef = useRef<Promise<Uint8Array>>(null);

  useEffect(() => {
    async function createDraftJob(): Promise<BatchJob<PosDraft>> {
      if (!file) return draftCodeList(source, selections);
      checkFileSize(file.byteCount ?? 0);
      bytesRef.current ??= file.readBytes();
      return draftFilledExport(source, await bytesRef.current, selections);
    }

    startJob(async ({ signal }) => {
      try {
        return {
          draft: await runInBatches(await createDraftJob(), { signal }),
        };
      } catch (error) {
        if (error instanceof InputError) return { error: error.reason };
        getErrorLog(services).logError('draft POS file', error);
        return { error: createMessage('posFile.errors.unreadable') };
      }
    });
  }, [selections, file, services, source, startJob]);

  return isRunning || !result ? { isRunning: true } : { isRunning, ...result };
}
