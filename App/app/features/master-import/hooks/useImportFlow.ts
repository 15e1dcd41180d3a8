import { useEffect, useEffectEvent, useState } from 'react';

import type { MasterImport } from '@shelftally/data/item-master/import/parseItemMasterCsv';

import { useFilePicker } from '@app/hooks/useFilePicker';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch } from '@app/redux/hooks';
import type { PickedFile } from '@app/services/FilePicker';

import {
  parseMasterFile,
  type ParseOptions,
  type ParseResult,
  UNREADABLE_FILE_MESSAGE,
} from '../parseMasterFile';
import { commitMasterImport } from '../thunks';
import { takePendingFile } from './useStartImport';

type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export interface ImportFlow {
  fileName: string;
  /** The user's overrides. */
  options: ParseOptions;
  isParsing: boolean;
  progress: number | undefined;
  /** While `isParsing`, the result of the previous options. */
  result: ParseResult | undefined;
  masterImport: MasterImport | null;
  canConfirm: boolean;
  saveStatus: SaveStatus;
  pickFile: () => void;
  /** Merges `changes` into `options`, and restarts the parse. */
  changeOptions: (changes: ParseOptions) => void;
  confirmImport: () => void;
}

/** The state of the import modal. Unmounting releases the file and its rows. */
export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [options, setOptions] = useState<ParseOptions>({});
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const { isRunning, progress, result, startJob, resetJob } =
    useJob<ParseResult>();
  const masterImport = result?.status === 'parsed' ? result.masterImport : null;

  function startParse(nextFile: PickedFile, nextOptions: ParseOptions): void {
    setFile(nextFile);
    setOptions(nextOptions);
    setSaveStatus('idle');
    startJob(batchOptions =>
      parseMasterFile(nextFile, nextOptions, batchOptions),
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
      message: UNREADABLE_FILE_MESSAGE,
    }));
  }

  function changeOptions(changes: ParseOptions): void {
    if (!file) return;
    const columns = { ...options.columns, ...changes.columns };
    startParse(file, { ...options, ...changes, columns });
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
    options,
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
