import type { ReactElement } from 'react';

import { describeRememberedColumns } from '@shelftally/data/item-master/import/describeImportOption';
import type { ImportOptions } from '@shelftally/data/item-master/import/importOptions';
import {
  type MasterImport,
  takePreviewItems,
} from '@shelftally/data/item-master/import/masterImport';
import { countRowIssues } from '@shelftally/data/item-master/import/rowReport';

import { NoticeBanner, RowGroup, SwitchRow, ValueRow } from '@app/components';
import { MasterItemRow } from '@app/features/item-master/components/MasterItemRow';
import { selectItemCount } from '@app/features/item-master/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { ImportCounts } from './ImportCounts';

interface Props {
  masterImport: MasterImport;
  onChange: (changes: ImportOptions) => void;
  onOpenIssues: () => void;
}

export function ImportPreview({
  masterImport,
  onChange,
  onOpenIssues,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const currentItemCount = useAppSelector(selectItemCount);
  const items = takePreviewItems(masterImport.pages);
  const issueCount = countRowIssues(masterImport.report);
  const rememberedColumns = describeRememberedColumns(masterImport, localizer);
  return (
    <>
      {rememberedColumns.length > 0 && (
        <NoticeBanner
          level="attention"
          title={t('masterImport.form.rememberedColumns')}
          message={rememberedColumns.join('\n')}
        />
      )}
      {(items.length > 0 || issueCount > 0) && (
        <ImportCounts
          masterImport={masterImport}
          loadedLabel={t('masterImport.report.toLoad')}
        />
      )}
      {items.length > 0 && (
        <RowGroup
          header={t('masterImport.report.firstRows')}
          footer={
            currentItemCount > 0
              ? t('masterImport.screen.replacesItems', {
                  count: currentItemCount,
                })
              : t('masterImport.screen.checkFirstRows')
          }
        >
          {items.map(item => (
            <MasterItemRow key={item.code} item={item} />
          ))}
        </RowGroup>
      )}
      {items.length > 0 &&
        masterImport.fileOptionNames.includes('hasCentPrices') && (
          <RowGroup footer={t('masterImport.form.centsFooter')}>
            <SwitchRow
              label={t('masterImport.options.cents')}
              isOn={masterImport.choices.hasCentPrices ?? false}
              onChange={hasCentPrices => onChange({ hasCentPrices })}
            />
          </RowGroup>
        )}
      {issueCount > 0 && (
        <RowGroup>
          <ValueRow
            label={t('masterImport.screen.rowsToCheck')}
            value={formatNumber(issueCount)}
            onPress={onOpenIssues}
          />
        </RowGroup>
      )}
    </>
  );
}
