import type { ReactElement } from 'react';

import { formatCount } from '@shelftally/data/format/counts';
import { formatPrice } from '@shelftally/data/format/numbers';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import {
  diagnoseRead,
  type ScannerRead,
} from '@shelftally/data/scanner-test/diagnoseRead';
import { escapeInvisibleCharacters } from '@shelftally/data/scanner-test/escapeInvisibleCharacters';

import {
  CodeRow,
  NoticeBanner,
  RecordRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { describeReadFault } from '../describeReadFault';

export function ReadReport({ read }: { read: ScannerRead }): ReactElement {
  const settings = useAppSelector(selectSettings);
  const catalog = useAppSelector(selectCatalog);
  const { code, product, fault } = diagnoseRead(read, settings, catalog);
  const { item } = product;
  const description = fault && describeReadFault(fault, settings);
  return (
    <>
      {description ? (
        <NoticeBanner
          level="attention"
          title={`Likely problem: ${description.title}`}
          message={description.advice}
        />
      ) : (
        <NoticeBanner level="success" title="This read looks good" />
      )}
      <RowGroup>
        <CodeRow label="Raw line" code={escapeInvisibleCharacters(read.text)} />
        <CodeRow label="Normalized code" code={code} />
        <ValueRow
          label="Length"
          value={formatCount(code.length, 'character', 'characters')}
        />
      </RowGroup>
      <RowGroup header="Matched item">
        {item ? (
          <RecordRow
            title={item.description || 'No description'}
            code={item.code}
            detail={product.source === 'scaleLabel' ? 'Scale label' : undefined}
            figure={formatPrice(product.unitPrice)}
          />
        ) : (
          <ValueRow
            labelColor="secondaryText"
            label={
              isMasterLoaded(catalog)
                ? 'Not in the item master'
                : 'No item master is loaded'
            }
          />
        )}
      </RowGroup>
    </>
  );
}
