import type { BatchOptions } from '@app/jobs/runInBatches';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch } from '@app/redux/hooks';

import type { ExportResult } from '../shareExportFile';
import type { ExportThunk } from '../thunks';

export interface ExportJob {
  isRunning: boolean;
  progress?: number;
  result?: ExportResult;
  startExport: (createThunk: (options: BatchOptions) => ExportThunk) => void;
  /** Aborts the running export and discards the last result. */
  resetJob: () => void;
}

export function useExportJob(): ExportJob {
  const dispatch = useAppDispatch();
  const { startJob, ...job } = useJob<ExportResult>();
  return {
    ...job,
    startExport: createThunk =>
      startJob(options => dispatch(createThunk(options))),
  };
}
