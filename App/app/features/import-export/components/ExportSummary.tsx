import type { ReactElement } from 'react';

import { TRIAL_NOTICE } from '@shelftally/data/licence/trialLimit';

import { ActionRow, NoticeBanner, RowGroup, ValueRow } from '@app/components';
import { formatEntryCount } from '@app/format/counts';

import type { WrittenExport } from '../shareExportFile';

interface Props {
  result: WrittenExport;
  onExportAgain: () => void;
}

export function ExportSummary({ result, onExportAgain }: Props): ReactElement {
  const entryCountText = formatEntryCount(result.entryCount);
  return (
    <>
      {result.status === 'shared' ? (
        <NoticeBanner level="success" title={`Exported ${entryCountText}`} />
      ) : (
        <NoticeBanner
          level="attention"
          title="Check that the file arrived"
          message={`A file of ${entryCountText} was written, but the phone did not confirm that it was shared.`}
        />
      )}
      {result.isCutByTrial && (
        <NoticeBanner
          level="attention"
          title={TRIAL_NOTICE}
          message="Unlock Shelftally to export the whole count."
        />
      )}
      <RowGroup footer="The entries stay on this phone.">
        <ValueRow label="File" detail={result.fileName} />
        <ActionRow label="Export another file" onPress={onExportAgain} />
      </RowGroup>
    </>
  );
}
