import { type ReactElement, useState } from 'react';

import {
  ActionRow,
  ModalLayout,
  NoticeBanner,
  RowGroup,
  ValueRow,
} from '@app/components';
import { useFilePicker } from '@app/hooks/useFilePicker';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { PickedFile } from '@app/services/FilePicker';

import { PosReviewStep } from './PosReviewStep';

interface PickState {
  file: PickedFile | null;
  hasFailed: boolean;
  /** Keys the review, so that another file starts with no selections. */
  pickCount: number;
}

/** Asks for the POS's export, then reviews it. */
export function FilledExportStep({
  onBack,
}: {
  onBack: () => void;
}): ReactElement {
  const { t } = useLocalizer();
  const [{ file, hasFailed, pickCount }, setState] = useState<PickState>({
    file: null,
    hasFailed: false,
    pickCount: 0,
  });
  const pickFile = useFilePicker(
    pickedFile =>
      setState({
        file: pickedFile,
        hasFailed: false,
        pickCount: pickCount + 1,
      }),
    () => setState({ file: null, hasFailed: true, pickCount }),
  );

  if (file) {
    return (
      <PosReviewStep key={pickCount} file={file} onBack={onBack}>
        <RowGroup>
          <ValueRow label={file.name} />
          <ActionRow
            label={t('posFile.chooseAnotherFile')}
            onPress={pickFile}
          />
        </RowGroup>
      </PosReviewStep>
    );
  }
  return (
    <ModalLayout title={t('posFile.title')} onCancel={onBack}>
      {hasFailed && (
        <NoticeBanner level="error" title={t('posFile.errors.unreadable')} />
      )}
      <RowGroup footer={t('posFile.fileHelp')}>
        <ActionRow label={t('posFile.chooseFile')} onPress={pickFile} />
      </RowGroup>
    </ModalLayout>
  );
}
