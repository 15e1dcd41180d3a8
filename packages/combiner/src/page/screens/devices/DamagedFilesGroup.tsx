import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { ExclusionButton } from './ExclusionButton';

export function DamagedFilesGroup(): ReactNode {
  const { t, formatText } = useLocalizer();
  if (!useOverview().hasDamagedFiles) return null;
  return (
    <RowGroup
      title={t('combinerDevices.damagedFiles.title')}
      footer={t('combinerDevices.damagedFiles.footer')}
    >
      <PagedList
        name="damaged-files"
        limit={10}
        emptyText={t('combinerDevices.damagedFiles.empty')}
      >
        {files =>
          files.map(({ fileName, reason, isExcluded }) => (
            <div key={fileName} className="row">
              <div className="grow">
                <div className="code">{fileName}</div>
                <div className={isExcluded ? 'detail' : 'detail error'}>
                  {isExcluded
                    ? t('combinerDevices.damagedFiles.excluded', { reason })
                    : formatText(reason)}
                </div>
              </div>
              <ExclusionButton
                kind="file"
                id={fileName}
                isExcluded={isExcluded}
                name={fileName}
              />
            </div>
          ))
        }
      </PagedList>
    </RowGroup>
  );
}
