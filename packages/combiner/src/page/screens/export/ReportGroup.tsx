import { type ReactNode, useState } from 'react';

import { listLanguageChoices } from '@shelftally/data/i18n/languages';
import {
  getPaperSize,
  LIST_BASES,
  PAPER_SIZES,
} from '@shelftally/data/reports/reportSettings';

import { useChange, useOverview } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { useLocalizer } from '../../LocalizerContext';
import { ReportDetailsDialog } from './ReportDetailsDialog';
import { ReportPreview } from './ReportPreview';

export function ReportGroup(): ReactNode {
  const { t } = useLocalizer();
  const { countName, isExportable, reportSettings } = useOverview();
  const { mutate, error, isPending, variables } = useChange('report-settings');
  const [isEditing, setIsEditing] = useState(false);
  // A second choice can come before the first is saved.
  const settings = isPending
    ? { ...reportSettings, ...variables }
    : reportSettings;
  const paperSize = getPaperSize(settings, navigator.language);
  return (
    <RowGroup title={t('report.title')}>
      <button className="row action" onClick={() => setIsEditing(true)}>
        <span className="grow">{t('combinerExport.reportDetails')}</span>
        <span className="detail">{settings.storeName || countName}</span>
      </button>
      <SelectRow
        label={t('report.settings.list')}
        value={settings.listBasis}
        options={LIST_BASES.map(value => ({
          value,
          label: t(`report.settings.listBases.${value}`),
        }))}
        onChange={listBasis => mutate({ ...settings, listBasis })}
      />
      <SelectRow
        label={t('report.settings.paper')}
        value={paperSize}
        options={PAPER_SIZES.map(value => ({
          value,
          label: t(`report.settings.paperSizes.${value}`),
        }))}
        onChange={value => mutate({ ...settings, paperSize: value })}
      />
      <SelectRow
        label={t('region.reportLanguage.title')}
        value={settings.language}
        options={listLanguageChoices(t('region.reportLanguage.sameAsPage'))}
        onChange={language => mutate({ ...settings, language })}
      />
      <ErrorBanner error={error} />
      {isExportable && <ReportPreview paperSize={paperSize} />}
      {isEditing && (
        <ReportDetailsDialog
          settings={settings}
          onClose={() => setIsEditing(false)}
        />
      )}
    </RowGroup>
  );
}
