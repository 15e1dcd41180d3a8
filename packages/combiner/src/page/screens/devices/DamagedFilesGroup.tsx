import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { ExclusionButton } from './ExclusionButton';

export function DamagedFilesGroup(): ReactNode {
  if (!useOverview().hasDamagedFiles) return null;
  return (
    <RowGroup
      title="Damaged files"
      footer="These uploads cannot be read, so they are not counted. Have the phones send again, then exclude each file."
    >
      <PagedList name="damaged-files" limit={10} emptyText="No damaged files.">
        {files =>
          files.map(({ fileName, reason, isExcluded }) => (
            <div key={fileName} className="row">
              <div className="grow">
                <div className="code">{fileName}</div>
                <div className={isExcluded ? 'detail' : 'detail error'}>
                  {isExcluded && 'Excluded by you. '}
                  {reason}
                </div>
              </div>
              <ExclusionButton
                ids={[fileName]}
                isExcluded={isExcluded}
                subject={fileName}
              />
            </div>
          ))
        }
      </PagedList>
    </RowGroup>
  );
}
