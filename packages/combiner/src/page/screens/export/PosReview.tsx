import { type ReactNode, useId, useState } from 'react';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { MIME_TYPES } from '@shelftally/data/exports/exportOptions';
import { listPosWarnings } from '@shelftally/data/pos/listPosWarnings';
import type { PosSelections } from '@shelftally/data/pos/posQuestions';

import type { PosDownload, PosDraftBody } from '../../../server/posRoutes';
import { useOverview } from '../../api/queries';
import { getJson, postFile, saveFile } from '../../api/requests';
import { ErrorBanner, NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';
import { CountedDepartmentsGroup } from '../variance/CountedDepartmentsGroup';
import { ExportActionRow } from './ExportActionRow';
import { StockChanges } from './StockChanges';

interface Props {
  /** The POS's export to fill in, or null for the code list. */
  file: File | null;
  onClose: () => void;
}

/** Asks the file's questions, and shows what it changes before it is downloaded. */
export function PosReview({ file, onClose }: Props): ReactNode {
  const { t, formatText } = useLocalizer();
  const { revision } = useOverview();
  const reviewId = useId();
  const [selections, setSelections] = useState<PosSelections>({
    separator: ',',
  });
  const query = String(new URLSearchParams(selections));
  const { data, error, isFetching } = useQuery({
    queryKey: ['pos', reviewId, query, revision],
    queryFn: () =>
      file
        ? postFile<PosDraftBody>(`pos/filled-export?${query}`, file)
        : getJson<PosDraftBody>(`pos/code-list?${query}`),
    placeholderData: keepPreviousData,
  });
  const download = data?.file;
  const rowCount = download?.rowCount ?? 0;

  return (
    <>
      {download &&
        listPosWarnings(download).map(({ title, message }) => (
          <NoticeBanner key={title.code} tone="warning">
            <strong>{formatText(title)}</strong>
            {formatText(message)}
          </NoticeBanner>
        ))}
      <RowGroup title={file?.name ?? t('exporting.outputs.codeList.label')}>
        {data?.questions.map(({ name, options, selectedValue }) => (
          <SelectRow
            key={name}
            label={t(`posFile.questions.${name}`)}
            value={selectedValue}
            options={options.map(({ value, label, sample }) => ({
              value,
              label: sample
                ? t('combinerExport.optionWithSample', {
                    option: label,
                    sample,
                  })
                : formatText(label),
            }))}
            onChange={value => setSelections({ ...selections, [name]: value })}
          />
        ))}
        {data?.facts.map(({ name, value }) => (
          <ValueRow key={name} label={t(`posFile.labels.${name}`)}>
            {formatText(value)}
          </ValueRow>
        ))}
        <ExportActionRow
          label={t('combinerExport.downloadStockFile')}
          detail={
            isFetching
              ? t('posFile.preparing')
              : t('posFile.rowCount', { count: rowCount })
          }
          isDisabled={isFetching || rowCount === 0}
          onClick={() => download && saveDownload(download)}
        />
        <ErrorBanner error={error} />
        {data?.rejection && (
          <NoticeBanner tone="error">{formatText(data.rejection)}</NoticeBanner>
        )}
        <button className="row action" onClick={onClose}>
          {t('common.back')}
        </button>
      </RowGroup>
      {/* A change of departments can open a question, which makes `download` null. */}
      {data && <CountedDepartmentsGroup />}
      {download && <StockChanges download={download} />}
    </>
  );
}

function saveDownload({ fileName, base64Content }: PosDownload): void {
  const bytes = Uint8Array.from(atob(base64Content), character =>
    character.charCodeAt(0),
  );
  saveFile(fileName, new Blob([bytes], { type: MIME_TYPES.csv }));
}
