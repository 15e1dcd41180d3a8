import { type ReactNode, use, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { OverviewContext, putChange, useVisitList } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { FormDialog } from '../../components/FormDialog';
import { ErrorBanner, NoticeBanner } from '../../components/NoticeBanner';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';
import { VisitSelectRow } from './VisitSelectRow';

export function VisitsScreen(): ReactNode {
  const { t } = useLocalizer();
  const openName = use(OverviewContext)?.countName;
  const query = useVisitList();
  const [isCreating, setIsCreating] = useState(false);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (name: string) =>
      putChange('visits/open', { name }).then(showBoard),
  });
  return (
    <>
      {openName && (
        <NoticeBanner tone="warning">
          {t('combinerPage.visits.switchHelp')}
        </NoticeBanner>
      )}
      <ErrorBanner error={error} />
      <RowGroup
        title={t('combinerPage.visits.listTitle')}
        footer={
          query.data &&
          t('combinerPage.visits.location', {
            directory: query.data.parentDirectory,
          })
        }
      >
        <button className="row action" onClick={() => setIsCreating(true)}>
          {t('combinerPage.visits.add')}
        </button>
        <QueryContent query={query}>
          {({ visits }) =>
            visits.length === 0 ? (
              <EmptyState>{t('combinerPage.visits.empty')}</EmptyState>
            ) : (
              visits.map(({ name, changedAt }) => (
                <div className="row" key={name} role="group" aria-label={name}>
                  <div className="grow">
                    {name}
                    <div className="detail">
                      {t('combinerPage.visits.changedAt', { time: changedAt })}
                    </div>
                  </div>
                  {name === openName ? (
                    <span className="success">
                      {t('combinerPage.visits.isOpen')}
                    </span>
                  ) : (
                    <button
                      className="outlined"
                      disabled={isPending}
                      onClick={() => mutate(name)}
                    >
                      {t('combinerPage.visits.open')}
                    </button>
                  )}
                </div>
              ))
            )
          }
        </QueryContent>
      </RowGroup>
      {isCreating && (
        <NewVisitDialog
          visitNames={query.data?.visits.map(({ name }) => name) ?? []}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

function showBoard(): void {
  location.hash = 'board';
}

interface DialogProps {
  visitNames: string[];
  onClose: () => void;
}

function NewVisitDialog({ visitNames, onClose }: DialogProps): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({ name: '', previousName: '' }, onClose);
  const hasVisits = visitNames.length > 0;
  return (
    <FormDialog
      title={t('combinerPage.visits.newTitle')}
      footer={t(
        hasVisits
          ? 'combinerPage.visits.previousHelp'
          : 'combinerPage.visits.nameHelp',
      )}
      form={form}
      confirmAction={{
        label: t('combinerPage.visits.create'),
        sendRequest: () => putChange('visits/new', form.values).then(showBoard),
      }}
    >
      <TextFieldRow
        label={t('combinerPage.visits.name')}
        {...form.getFieldProps('name')}
      />
      {hasVisits && (
        <VisitSelectRow
          label={t('combinerPage.visits.previous')}
          names={['', ...visitNames]}
          {...form.getFieldProps('previousName')}
        />
      )}
    </FormDialog>
  );
}
