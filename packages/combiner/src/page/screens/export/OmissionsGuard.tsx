import { type ReactNode, useState } from 'react';

import type { Omission } from '../../../review/omissions';
import { OverviewContext, useOverview, useView } from '../../api/queries';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ErrorBanner } from '../../components/NoticeBanner';
import { Pagination } from '../../components/Pagination';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';

const ROWS_PER_PAGE = 10;

/** Lists the omissions. For `children`, `isExportable` is false until the user accepts them all. */
export function OmissionsGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useLocalizer();
  const overview = useOverview();
  const { data: omissions, error } = useView('omissions');
  const [acceptedKeys, setAcceptedKeys] = useState(new Set<string>());
  if (!omissions) return <ErrorBanner error={error} />;

  const acceptedOmissions = omissions.filter(({ key }) =>
    acceptedKeys.has(key),
  );
  const openOmissions = omissions.filter(({ key }) => !acceptedKeys.has(key));
  // An omission that is resolved and then recurs must be accepted again.
  if (acceptedOmissions.length < acceptedKeys.size) {
    setAcceptedKeys(collectKeys(acceptedOmissions));
  }
  const isAccepted = openOmissions.length === 0;
  return (
    <>
      {overview.isExportable && omissions.length > 0 && (
        <RowGroup
          title={t('combinerExport.omissions.title', {
            total: omissions.length,
          })}
        >
          <OmissionRows
            // A list of another length starts again at its first page.
            key={omissions.length}
            omissions={[...openOmissions, ...acceptedOmissions]}
          />
          <CheckboxRow
            label={t('combinerExport.omissions.accept')}
            isChecked={isAccepted}
            onChange={isChecked =>
              setAcceptedKeys(collectKeys(isChecked ? omissions : []))
            }
          />
        </RowGroup>
      )}
      <OverviewContext
        value={isAccepted ? overview : { ...overview, isExportable: false }}
      >
        {children}
      </OverviewContext>
    </>
  );
}

function OmissionRows({ omissions }: { omissions: Omission[] }): ReactNode {
  const { formatText } = useLocalizer();
  const [offset, setOffset] = useState(0);
  return (
    <>
      {omissions
        .slice(offset, offset + ROWS_PER_PAGE)
        .map(({ key, name, reason }) => (
          <ValueRow key={key} label={formatText(name)}>
            <span className="warning">{formatText(reason)}</span>
          </ValueRow>
        ))}
      <Pagination
        offset={offset}
        limit={ROWS_PER_PAGE}
        rowCount={omissions.length}
        onChange={setOffset}
      />
    </>
  );
}

function collectKeys(omissions: Omission[]): Set<string> {
  return new Set(omissions.map(({ key }) => key));
}
