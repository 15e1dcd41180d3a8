import { type ReactNode, useState } from 'react';

import type { DepartmentRow } from '../../../review/departments';
import { useChange, useView } from '../../api/queries';
import { createActionsColumn } from '../../components/columns';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/NoticeBanner';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { DepartmentDialog } from './DepartmentDialog';

export function DepartmentsScreen(): ReactNode {
  const { t, formatPercent } = useLocalizer();
  const query = useView('departments');
  const { mutate, error } = useChange('master-departments');
  const [dialog, setDialog] = useState<{ editedNumber: number | null } | null>(
    null,
  );
  return (
    <RowGroup
      title={t('departments.list.title')}
      footer={t('combinerReview.departmentsHelp')}
    >
      <QueryContent query={query}>
        {({ rows, unlistedMasterCount }) => (
          <>
            {rows.length === 0 ? (
              <EmptyState>{t('departments.list.empty')}</EmptyState>
            ) : (
              <DataTable<DepartmentRow>
                rows={rows}
                columns={[
                  {
                    header: t('departments.form.number'),
                    renderCell: row => row.number,
                  },
                  {
                    header: t('departments.form.name'),
                    renderCell: ({ name, number }) =>
                      name || (
                        <span className="secondary">
                          {t('common.numberedDepartment', { number })}
                        </span>
                      ),
                  },
                  {
                    header: t('departments.form.margin'),
                    kind: 'number',
                    renderCell: ({ marginBasisPoints }) =>
                      marginBasisPoints !== undefined &&
                      formatPercent(marginBasisPoints / 10_000),
                  },
                  createActionsColumn(row => (
                    <button
                      onClick={() => setDialog({ editedNumber: row.number })}
                    >
                      {t('combinerPage.edit')}
                    </button>
                  )),
                ]}
              />
            )}
            <button
              className="row action"
              onClick={() => setDialog({ editedNumber: null })}
            >
              {t('departments.list.add')}
            </button>
            {unlistedMasterCount > 0 && (
              <button className="row action" onClick={() => mutate({})}>
                {t('departments.list.addFromMaster', {
                  count: unlistedMasterCount,
                })}
              </button>
            )}
            {dialog && (
              <DepartmentDialog
                rows={rows}
                {...dialog}
                onClose={() => setDialog(null)}
              />
            )}
          </>
        )}
      </QueryContent>
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
