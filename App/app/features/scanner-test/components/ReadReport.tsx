import type { ReactElement } from 'react';

import type { Localizer } from '@shelftally/data/i18n/localizer';
import { isListedTwice } from '@shelftally/data/item-master/findMasterItem';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import {
  diagnoseRead,
  type ScannerRead,
} from '@shelftally/data/scanner-test/diagnoseRead';
import { escapeInvisibleCharacters } from '@shelftally/data/scanner-test/escapeInvisibleCharacters';
import type { Catalog } from '@shelftally/data/valuation/catalog';

import {
  CodeRow,
  NoticeBanner,
  RecordRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { describeReadFault } from '../describeReadFault';

export function ReadReport({ read }: { read: ScannerRead }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPrice } = localizer;
  const settings = useAppSelector(selectSettings);
  const catalog = useAppSelector(selectCatalog);
  const { code, product, fault } = diagnoseRead(read, settings, catalog);
  const { item } = product;
  const description = fault && describeReadFault(fault, settings, localizer);
  const rawLine = escapeInvisibleCharacters(read.text, localizer);
  const banner = description ? (
    <NoticeBanner
      level="attention"
      title={t('scannerTest.report.likelyFault', {
        fault: description.title,
      })}
      message={description.advice}
    />
  ) : (
    <NoticeBanner level="success" title={t('scannerTest.report.good')} />
  );
  if (read.text === '') return banner;
  return (
    <>
      {banner}
      <RowGroup>
        <CodeRow label={t('scannerTest.report.rawLine')} code={rawLine} />
        <CodeRow label={t('scannerTest.report.normalizedCode')} code={code} />
        <ValueRow
          label={t('scannerTest.report.length')}
          value={t('scannerTest.report.characterCount', { count: code.length })}
        />
      </RowGroup>
      <RowGroup header={t('scannerTest.report.matchedItem')}>
        {item ? (
          <RecordRow
            title={item.description || t('scannerTest.report.noDescription')}
            code={item.code}
            detail={
              product.source === 'scaleLabel'
                ? t('scannerTest.report.scaleLabel')
                : undefined
            }
            figure={formatPrice(product.unitPrice)}
          />
        ) : (
          <ValueRow
            labelColor="secondaryText"
            label={describeMissingItem(catalog, code, localizer)}
          />
        )}
      </RowGroup>
    </>
  );
}

function describeMissingItem(
  catalog: Catalog,
  code: string,
  { t }: Localizer,
): string {
  if (!isMasterLoaded(catalog)) return t('scannerTest.report.noMaster');
  return isListedTwice(catalog, code)
    ? t('itemMaster.listedTwice')
    : t('scannerTest.report.notInMaster');
}
