import { type ReactElement, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';

import { describeImportOption } from '@shelftally/data/item-master/import/describeImportOption';
import type { OptionName } from '@shelftally/data/item-master/import/importOptions';

import {
  ModalLayout,
  ProgressRow,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { useWakeLock } from '@app/hooks/useWakeLock';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';

import { ImportForm } from '../components/ImportForm';
import { ImportSummary } from '../components/ImportSummary';
import { OptionChoices } from '../components/OptionChoices';
import { RowIssueList } from '../components/RowIssueList';
import { useImportFlow } from '../hooks/useImportFlow';

export function ImportMasterScreen({
  navigation,
}: ScreenProps<'ImportMaster'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const title = t('masterImport.screen.title');
  const flow = useImportFlow();
  const { masterImport, saveStatus } = flow;
  const [subpage, setSubpage] = useState<OptionName | 'issues' | null>(null);
  useWakeLock();

  function closeSubpage(): void {
    setSubpage(null);
  }

  // Android's Back button closes a subpage, and does nothing during a save.
  usePreventRemove(subpage !== null || saveStatus === 'saving', closeSubpage);

  if (saveStatus === 'saving') {
    return (
      <ModalLayout title={title}>
        <RowGroup>
          <ProgressRow label={t('masterImport.screen.saving')} />
        </RowGroup>
      </ModalLayout>
    );
  }
  if (saveStatus === 'saved' && masterImport) {
    return (
      <ModalLayout
        hasList
        title={title}
        confirmAction={{ label: t('common.done'), onPress: navigation.goBack }}
      >
        <ImportSummary masterImport={masterImport} />
      </ModalLayout>
    );
  }
  if (subpage === 'issues') {
    return (
      <ScreenLayout
        hasList
        title={t('masterImport.screen.rowsToCheck')}
        onBack={closeSubpage}
      >
        {masterImport && <RowIssueList report={masterImport.report} />}
      </ScreenLayout>
    );
  }
  if (subpage !== null && masterImport) {
    return (
      <ScreenLayout
        title={describeImportOption(subpage, masterImport, localizer).label}
        onBack={closeSubpage}
      >
        <OptionChoices
          name={subpage}
          setup={masterImport}
          onChoose={changes => {
            flow.changeOptions(changes);
            closeSubpage();
          }}
        />
      </ScreenLayout>
    );
  }
  // The key scrolls to the top when a required choice has been made.
  return (
    <ModalLayout
      key={masterImport?.missingChoice ?? flow.result?.status}
      title={title}
      onCancel={navigation.goBack}
      confirmAction={{
        label: t('masterImport.form.import'),
        isDisabled: !flow.canConfirm,
        onPress: flow.confirmImport,
      }}
    >
      <ImportForm
        flow={flow}
        onOpenOption={setSubpage}
        onOpenIssues={() => setSubpage('issues')}
      />
    </ModalLayout>
  );
}
