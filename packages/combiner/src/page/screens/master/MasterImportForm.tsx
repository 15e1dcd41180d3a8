import { type ReactNode, useId, useState } from 'react';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import {
  type ImportOptions,
  mergeImportOptions,
} from '@shelftally/data/item-master/import/importOptions';
import { applyPendingOptions } from '@shelftally/data/item-master/import/masterImport';
import { checkFileSize } from '@shelftally/data/tables/limits';

import type {
  MasterPreview,
  MasterRequest,
} from '../../../server/masterRoutes';
import { postFile } from '../../api/requests';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/NoticeBanner';
import { useLocalizer } from '../../LocalizerContext';
import { ImportChoices } from './ImportChoices';
import { ImportPreview } from './ImportPreview';
import { RowIssueGroups } from './RowIssueGroups';
import { readStoredLayouts, storeLayout } from './storedLayouts';

interface Props {
  file: File;
  /** Receives no result when the user cancels. */
  onClose: (result?: MasterPreview) => void;
}

export function MasterImportForm({ file, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const formId = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const previewQuery = useQuery({
    // The ID separates two picks of an edited file with the same name.
    queryKey: ['master-preview', formId, options],
    queryFn: () => postMaster('master/preview', file, options),
    placeholderData: keepPreviousData,
  });
  const confirmation = useMutation({
    mutationFn: () => postMaster('master', file, options),
    onSuccess: ({ layout }) => layout && storeLayout(layout),
  });
  const preview =
    previewQuery.data && applyPendingOptions(previewQuery.data, options);
  const isBusy = previewQuery.isFetching || confirmation.isPending;

  return (
    <>
      <div className="toolbar">
        <button disabled={confirmation.isPending} onClick={() => onClose()}>
          {t('common.cancel')}
        </button>
        <strong className="grow">{file.name}</strong>
        <button
          className="primary"
          disabled={isBusy || preview?.blockingReason !== null}
          onClick={() => confirmation.mutate(undefined, { onSuccess: onClose })}
        >
          {t('masterImport.form.import')}
        </button>
      </div>
      <ErrorBanner error={previewQuery.error ?? confirmation.error} />
      {previewQuery.isPending && (
        <EmptyState>
          {t('masterImport.screen.reading', { fileName: file.name })}
        </EmptyState>
      )}
      {preview && (
        <>
          <ImportPreview preview={preview} />
          <ImportChoices
            preview={preview}
            onChange={changes =>
              setOptions(mergeImportOptions(options, changes))
            }
          />
          <RowIssueGroups report={preview.report} />
        </>
      )}
    </>
  );
}

async function postMaster(
  path: string,
  file: File,
  options: ImportOptions,
): Promise<MasterPreview> {
  checkFileSize(file.size);
  const request: MasterRequest = {
    fileName: file.name,
    options,
    layouts: readStoredLayouts(),
  };
  const query = new URLSearchParams({ request: JSON.stringify(request) });
  return postFile(`${path}?${query}`, file);
}
