import type { ReactNode } from 'react';

import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import { useChange, useOverview, useView } from '../../api/queries';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';

export function CountedDepartmentsGroup(): ReactNode {
  const { t, formatText } = useLocalizer();
  const { countedDepartments } = useOverview();
  const departments = useView('master-departments').data ?? [];
  const { mutate, error, isPending, variables } = useChange(
    'counted-departments',
  );
  if (departments.length === 0) return null;

  // A second click can come before the first is saved.
  const selectedNames = isPending ? variables : countedDepartments;
  const selectableNames = departments
    .filter(row => !row.hasPriceLines)
    .map(row => row.department);
  const selectedCount = selectableNames.filter(name =>
    selectedNames.includes(name),
  ).length;
  return (
    <RowGroup
      title={t('departments.counted.title')}
      footer={t('departments.counted.help')}
    >
      <details>
        <summary className="row action">
          {t('common.departmentCount', { count: selectedCount })}
        </summary>
        <div className="row">
          <button className="outlined" onClick={() => mutate(selectableNames)}>
            {t('departments.counted.selectAll')}
          </button>
          <button className="outlined" onClick={() => mutate([])}>
            {t('departments.counted.selectNone')}
          </button>
        </div>
        <div className="surface scroll-area">
          {departments.map(({ department, hasPriceLines }) => {
            const label = formatText(describeDepartment(department));
            const otherNames = selectedNames.filter(
              name => name !== department,
            );
            return hasPriceLines ? (
              <ValueRow key={department} label={label}>
                <span className="detail">
                  {t('departments.counted.hasPriceLines')}
                </span>
              </ValueRow>
            ) : (
              <CheckboxRow
                key={department}
                label={label}
                isChecked={selectedNames.includes(department)}
                onChange={isChecked =>
                  mutate(isChecked ? [...otherNames, department] : otherNames)
                }
              />
            );
          })}
        </div>
      </details>
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
