import { type ReactNode, useState } from 'react';

import type { PriceConflictRow } from '../../../pairing/priceConflicts';
import { useOverview } from '../../api/queries';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { PriceDialog } from '../adjustments/PriceDialog';

export function PriceConflictsGroup(): ReactNode {
  const { t } = useLocalizer();
  const [pricedItem, setPricedItem] = useState<PriceConflictRow | null>(null);
  const { priceConflictCount } = useOverview().blockers;

  function renderConflict(conflict: PriceConflictRow): ReactNode {
    const { code, addedItem, keyedPrices } = conflict;
    return (
      <div key={code} className="row">
        <div className="grow">
          <div>
            <span className="code">{code}</span> {addedItem.description}
          </div>
          {keyedPrices.map(({ deviceName, price }, index) => (
            <div key={index} className="detail">
              {t('combinerDevices.priceConflicts.keyedPrice', {
                deviceName,
                price,
              })}
            </div>
          ))}
        </div>
        <button className="outlined" onClick={() => setPricedItem(conflict)}>
          {t('combinerReview.adjustments.price')}
        </button>
      </div>
    );
  }

  return (
    <>
      {priceConflictCount > 0 && (
        <RowGroup
          title={t('combinerDevices.priceConflicts.title')}
          footer={t('combinerDevices.priceConflicts.footer')}
        >
          <PagedList
            name="price-conflicts"
            limit={10}
            emptyText={t('combinerDevices.priceConflicts.empty')}
          >
            {conflicts => conflicts.map(renderConflict)}
          </PagedList>
        </RowGroup>
      )}
      {pricedItem && (
        <PriceDialog item={pricedItem} onClose={() => setPricedItem(null)} />
      )}
    </>
  );
}
