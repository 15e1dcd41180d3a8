import { type ReactNode, useId, useState } from 'react';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import {
  checkMasterFileSize,
  DEFAULT_ENCODING,
} from '@shelftally/data/item-master/import/decodeMasterFile';

import type {
  MasterPreview,
  MasterRequest,
} from '../../../server/masterRoutes';
import { postFile } from '../../api/requests';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/NoticeBanner';
import { ColumnChoices } from './ColumnChoices';
import { FileChoices } from './FileChoices';
import { ImportPreview } from './ImportPreview';
import { RowIssueGroups } from './RowIssueGroups';

interface Props {
  file: File;
  /** Receives no result when the user cancels. */
  onClose: (result?: MasterPreview) => void;
}

export function MasterImportForm({ file, onClose }: Props): ReactNode {
  const formId = useId();
  const [request, setRequest] = useState<MasterRequest>({
    fileName: file.name,
    encoding: DEFAULT_ENCODING,
    options: {},
  });
  const previewQuery = useQuery({
    // The ID separates two picks of an edited file with the same name.
    queryKey: ['master-preview', formId, request],
    queryFn: () => postMaster('master/preview', file, request),
    placeholderData: keepPreviousData,
  });
  const confirmation = useMutation({
    mutationFn: () => postMaster('master', file, request),
  });
  const preview = previewQuery.data;
  const isBusy = previewQuery.isFetching || confirmation.isPending;

  return (
    <>
      <div className="toolbar">
        <button disabled={confirmation.isPending} onClick={() => onClose()}>
          Cancel
        </button>
        <strong className="grow">{file.name}</strong>
        <button
          className="primary"
          disabled={isBusy || preview?.blockingReason !== null}
          onClick={() => confirmation.mutate(undefined, { onSuccess: onClose })}
        >
          Import
        </button>
      </div>
      <ErrorBanner error={previewQuery.error ?? confirmation.error} />
      {previewQuery.isPending && <EmptyState>Reading the file…</EmptyState>}
      {preview && <ImportPreview preview={preview} />}
      <div className="columns">
        <FileChoices
          request={request}
          choices={preview?.choices}
          onChange={setRequest}
        />
        {preview && (
          <ColumnChoices
            request={request}
            preview={preview}
            onChange={setRequest}
          />
        )}
      </div>
      {preview && <RowIssueGroups report={preview} />}
    </>
  );
}

async function postMaster(
  path: string,
  file: File,
  request: MasterRequest,
): Promise<MasterPreview> {
  checkMasterFileSize(file.size);
  const query = new URLSearchParams({ request: JSON.stringify(request) });
  return postFile(`${path}?${query}`, file);
}
