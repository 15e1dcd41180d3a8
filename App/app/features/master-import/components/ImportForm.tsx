import type { ReactElement } from 'react';

import {
  ActionRow,
  NoticeBanner,
  ProgressRow,
  RowGroup,
  ValueRow,
} from '@app/components';

import type { OptionName } from '../describeImportOption';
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
  const { fileName, isParsing, masterImport } = flow;
  const errorMessage = isParsing ? null : getErrorMessage(flow);
  const requiredOption = getRequiredOption(flow);
  const isRejected = !requiredOption || flow.result?.status === 'failed';
  return (
    <>
      {errorMessage !== null && (
        <NoticeBanner
          level={isRejected ? 'error' : 'attention'}
          title={isRejected ? 'Not imported' : 'Your choice is needed'}
          message={errorMessage}
        />
      )}
      <RowGroup>
        {isParsing ? (
          <ProgressRow
            label={`Reading ${fileName}…`}
            progress={flow.progress}
          />
        ) : (
          fileName !== '' && <ValueRow label={fileName} />
        )}
        <ActionRow label="Choose another file" onPress={flow.pickFile} />
      </RowGroup>
      {requiredOption && (
        <OptionChoices hasHeader name={requiredOption} flow={flow} />
      )}
      {masterImport && masterImport.fileColumns.length > 0 && (
        <>
          <ImportPreview
            masterImport={masterImport}
            onOpenIssues={onOpenIssues}
          />
          <ImportOptionGroups
            flow={flow}
            choices={masterImport.choices}
            onOpenOption={onOpenOption}
          />
        </>
      )}
    </>
  );
}

function getErrorMessage({ result, saveStatus }: ImportFlow): string | null {
  if (saveStatus === 'failed') {
    return 'Could not save the new item master, so nothing was changed. Free some space on the phone, then import again.';
  }
  if (!result || result.status === 'cancelled') return null;
  return result.status === 'parsed'
    ? result.masterImport.blockingReason
    : result.message;
}

/** Returns the option that the file cannot be read without. */
function getRequiredOption({ result, options }: ImportFlow): OptionName | null {
  switch (result?.status) {
    case 'wrongEncoding':
      return 'encoding';
    case 'failed':
      // A wrongly chosen encoding can decode to text that is then rejected.
      return options.encoding ? 'encoding' : null;
    case 'parsed':
      return result.masterImport.missingChoice;
    default:
      return null;
  }
}
