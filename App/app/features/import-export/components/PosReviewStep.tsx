import { type ReactElement, type ReactNode, useState } from 'react';

import { listPosWarnings } from '@shelftally/data/pos/listPosWarnings';
import type { StockListName } from '@shelftally/data/pos/planStockUpdate';
import type {
  PosQuestionName,
  PosSelections,
} from '@shelftally/data/pos/posQuestions';

import { NoticeBanner, ProgressRow, RowGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import type { PickedFile } from '@app/services/FilePicker';

import { useExportJob } from '../hooks/useExportJob';
import { usePosDraft } from '../hooks/usePosDraft';
import { selectExportChoices } from '../selectors';
import { mergeExportChoices } from '../slice';
import { exportPosFile } from '../thunks';
import { ExportResultBanner } from './ExportResultBanner';
import { ExportStep } from './ExportStep';
import { PosQuestions } from './PosQuestions';
import { StockChanges } from './StockChanges';
import { StockLineList } from './StockLineList';

interface Props {
  /** The POS's export to fill in, or null for the code list. */
  file: PickedFile | null;
  onBack: () => void;
  children?: ReactNode;
}

/** Asks the file's questions, and shows what it changes before it is written. */
export function PosReviewStep({ file, onBack, children }: Props): ReactElement {
  const { t, formatText } = useLocalizer();
  const dispatch = useAppDispatch();
  const { separator } = useAppSelector(selectExportChoices);
  const [selections, setSelections] = useState<PosSelections>({ separator });
  const [openListName, setOpenListName] = useState<StockListName | null>(null);
  const { isRunning, draft, error } = usePosDraft(file, selections);
  const job = useExportJob();
  const posFile = draft?.file;
  const failure = error ?? draft?.rejection;

  function changeSelection(name: PosQuestionName, value?: string): void {
    setSelections({ ...selections, [name]: value });
    if (name === 'separator' && value) {
      dispatch(mergeExportChoices({ separator: value }));
    }
  }

  function startExport(): void {
    if (posFile) job.startExport(options => exportPosFile(posFile, options));
  }

  if (posFile && openListName) {
    return (
      <StockLineList
        name={openListName}
        lines={posFile[openListName]}
        onClose={() => setOpenListName(null)}
      />
    );
  }
  const rowCount = posFile?.rowCount ?? 0;
  // The key scrolls to the top after each answer.
  return (
    <ExportStep
      key={JSON.stringify(selections)}
      title={t('posFile.title')}
      job={job}
      confirmAction={{
        label: t('exporting.export'),
        isDisabled: rowCount === 0,
        onPress: startExport,
      }}
      onBack={onBack}
      includedText={t('posFile.rowCount', { count: rowCount })}
    >
      {isRunning && (
        <RowGroup>
          <ProgressRow label={t('posFile.preparing')} />
        </RowGroup>
      )}
      {failure ? (
        <ExportResultBanner result={{ status: 'failed', message: failure }} />
      ) : null}
      {posFile &&
        listPosWarnings(posFile).map(({ title, message }) => (
          <NoticeBanner
            key={title.code}
            level="attention"
            title={formatText(title)}
            message={formatText(message)}
          />
        ))}
      {draft && <PosQuestions draft={draft} onSelect={changeSelection} />}
      {posFile && <StockChanges file={posFile} onShowAll={setOpenListName} />}
      {children}
    </ExportStep>
  );
}
