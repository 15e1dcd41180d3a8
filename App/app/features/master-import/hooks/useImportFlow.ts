import { useEffect, useEffectEvent, useState } from 'react';

import { createMessage } from '@shelftally/data/i18n/message';
import {
  type ImportOptions,
  mergeImportOptions,
} from '@shelftally/data/item-master/import/importOptions';
import {
  applyPendingOptions,
  type MasterImport,
} from '@shelftally/data/item-master/import/masterImport';

import { useFilePicker } from '@app/hooks/useFilePicker';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch } from '@app/redux/hooks';
import type { PickedFile } from '@app/services/FilePicker';

import { parsePickedFile, type ParseResult } from '../parsePickedFile';
import { commitMasterImport } from '../thunks';
import { takePendingFile } from './useStartImport';

type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export interface ImportFlow {
  fileName: string;
  isParsing: boolean;
  progress: number | undefined;
  /** While `isParsing`, the result of the previous options. */
  result: ParseResult | undefined;
  /** The parsed `result`, whose `choices` already show the latest options. */
  masterImport: MasterImport | null;
  canConfirm: boolean;
  saveStatus: SaveStatus;
  pickFile: () => void;
  /** Merges `changes` into `options`, and restarts the parse. */
  changeOptions: (changes: ImportOptions) => void;
  confirmImport: () => void;
}

/** The state of the import modal. Unmounting releases the file and its rows. */
export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [options, setOptions] = useState<ImportOptions>({});
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const { isRunning, progress, result, startJob, resetJob } =
    useJob<ParseResult>();
  const masterImport =
    result?.status === 'parsed'
      ? applyPendingOptions(result.masterImport, options)
      : null;

  function startParse(nextFile: PickedFile, nextOptions: ImportOptions): void {
    setFile(nextFile);
    setOptions(nextOptions);
    setSaveStatus('idle');
    startJob(batchOptions =>
      dispatch(parsePickedFile(nextFile, nextOptions, batchOptions)),
    );
  }

  function openFile(nextFile: PickedFile): void {
    resetJob();
    startParse(nextFile, {});
  }

  function showPickerError(): void {
    setFile(null);
    setOptions({});
    setSaveStatus('idle');
    startJob(async () => ({
      status: 'failed',
      reason: createMessage('masterImport.screen.unreadableFile'),
    }));
  }

  function changeOptions(changes: ImportOptions): void {
    if (file) startParse(file, mergeImportOptions(options, changes));
  }

  async function confirmImport(): Promise<void> {
    if (!file || !masterImport) return;
    setSaveStatus('saving');
    const isSaved = await dispatch(commitMasterImport(masterImport, file.name));
    setSaveStatus(isSaved ? 'saved' : 'failed');
  }

  const pickFile = useFilePicker(openFile, showPickerError);
  const openPendingFile = useEffectEvent(() => {
    const pendingFile = takePendingFile();
    if (pendingFile) openFile(pendingFile);
  });
  useEffect(() => openPendingFile(), []);

  return {
    fileName: file?.name ?? '',
    isParsing: isRunning,
    progress,
    result,
    masterImport,
    canConfirm: !isRunning && masterImport?.blockingReason === null,
    saveStatus,
    pickFile,
    changeOptions,
    confirmImport,
  };
}
