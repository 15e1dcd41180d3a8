import { type ReactElement, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';

import {
  ModalLayout,
  ProgressRow,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { useWakeLock } from '@app/hooks/useWakeLock';
import type { ScreenProps } from '@app/navigation/routes';

import { ImportForm } from '../components/ImportForm';
import { ImportSummary } from '../components/ImportSummary';
import { OptionChoices } from '../components/OptionChoices';
import { RowIssueList } from '../components/RowIssueList';
import { describeImportOption, type OptionName } from '../describeImportOption';
import { useImportFlow } from '../hooks/useImportFlow';

const TITLE = 'New item master';

export function ImportMasterScreen({
  navigation,
}: ScreenProps<'ImportMaster'>): ReactElement {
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
      <ModalLayout title={TITLE}>
        <RowGroup>
          <ProgressRow label="Saving the items…" />
        </RowGroup>
      </ModalLayout>
    );
  }
  if (saveStatus === 'saved' && masterImport) {
    return (
      <ModalLayout
        hasList
        title={TITLE}
        confirmAction={{ label: 'Done', onPress: navigation.goBack }}
      >
        <ImportSummary masterImport={masterImport} />
      </ModalLayout>
    );
  }
  if (subpage === 'issues') {
    return (
      <ScreenLayout hasList title="Rows to check" onBack={closeSubpage}>
        {masterImport && <RowIssueList report={masterImport} />}
      </ScreenLayout>
    );
  }
  if (subpage !== null) {
    return (
      <ScreenLayout
        title={describeImportOption(subpage, flow).label}
        onBack={closeSubpage}
      >
        <OptionChoices name={subpage} flow={flow} onChoose={closeSubpage} />
      </ScreenLayout>
    );
  }
  // The key scrolls to the top when a required choice has been made.
  return (
    <ModalLayout
      key={masterImport?.missingChoice ?? flow.result?.status}
      title={TITLE}
      onCancel={navigation.goBack}
      confirmAction={{
        label: 'Import',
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
