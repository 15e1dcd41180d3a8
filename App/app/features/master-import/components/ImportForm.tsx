import type { ReactElement } from 'react';

import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import type { OptionName } from '@shelftally/data/item-master/import/importOptions';

import {
  ActionRow,
  NoticeBanner,
  ProgressRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import type { ImportFlow } from '../hooks/useImportFlow';
import { ImportOptionGroups } from './ImportOptionGroups';
import { ImportPreview } from './ImportPreview';
import { OptionChoices } from './OptionChoices';

interface Props {
  flow: ImportFlow;
  onOpenOption: (name: OptionName) => void;
  onOpenIssues: () => void;
}

export function ImportForm({
  flow,
  onOpenOption,
  onOpenIssues,
}: Props): ReactElement {
  const { t, formatText } = useLocalizer();
  const { fileName, isParsing, masterImport, changeOptions } = flow;
  const blockingReason = isParsing ? null : getBlockingReason(flow);
  const missingChoice = masterImport?.missingChoice;
  return (
    <>
      {blockingReason !== null && (
        <NoticeBanner
          level={missingChoice ? 'attention' : 'error'}
          title={t(
            missingChoice
              ? 'masterImport.screen.choiceNeeded'
              : 'masterImport.screen.notImported',
          )}
          message={formatText(blockingReason)}
        />
      )}
      {missingChoice && !isParsing && (
        <OptionChoices
          name={missingChoice}
          setup={masterImport}
          onChoose={changeOptions}
        />
      )}
      <RowGroup>
        {isParsing ? (
          <ProgressRow
            label={t('masterImport.screen.reading', { fileName })}
            progress={flow.progress}
          />
        ) : (
          fileName !== '' && <ValueRow label={fileName} />
        )}
        <ActionRow
          label={t('masterImport.screen.chooseAnotherFile')}
          onPress={flow.pickFile}
        />
      </RowGroup>
      {masterImport && (
        <ImportPreview
          masterImport={masterImport}
          onChange={changeOptions}
          onOpenIssues={onOpenIssues}
        />
      )}
      {masterImport && masterImport.fileColumns.length > 0 && (
        <ImportOptionGroups
          setup={masterImport}
          onChange={changeOptions}
          onOpenOption={onOpenOption}
        />
      )}
    </>
  );
}

function getBlockingReason({
  result,
  masterImport,
  saveStatus,
}: ImportFlow): DisplayText | null {
  if (saveStatus === 'failed') {
    return createMessage('masterImport.screen.saveFailed');
  }
  return result?.status === 'failed'
    ? result.reason
    : (masterImport?.blockingReason ?? null);
}
