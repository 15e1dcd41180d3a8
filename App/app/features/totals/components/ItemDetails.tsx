import type { ReactElement } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import { findUniqueCode } from '@shelftally/data/item-master/findMasterItem';
import { findItemByCode } from '@shelftally/data/item-master/masterIndex';
import type { MasterItem } from '@shelftally/data/schema';
import { createItemProduct } from '@shelftally/data/valuation/findProduct';

import { ActionRow, CodeRow, RowGroup, ValueRow } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { countItem } from '@app/features/inventory/thunks';
import { MasterItemRow } from '@app/features/item-master/components/MasterItemRow';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

/** What the master says of `item`, and the action that counts it. */
export function ItemDetails({ item }: { item: MasterItem }): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  const uniqueCode = findUniqueCode(catalog, item);
  const { pack, alternateCodes = [] } = item;
  const baseItem = pack && findItemByCode(catalog, pack.baseCode);
  const unitPrice = createItemProduct(catalog, item).unitPrice ?? undefined;

  function startCounting(): void {
    if (uniqueCode === undefined) return;
    void dispatch(countItem(uniqueCode));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inventory' }));
  }

  return (
    <RowGroup
      footer={
        uniqueCode === undefined ? t('totals.item.sharedCodes') : undefined
      }
    >
      <MasterItemRow item={{ ...item, unitPrice }} />
      {alternateCodes.length > 0 && (
        <CodeRow
          label={t('totals.item.otherCodes')}
          code={alternateCodes.join('\n')}
        />
      )}
      {baseItem && (
        <ValueRow
          label={t('totals.item.packOf', { size: pack.size })}
          detail={baseItem.description || baseItem.code}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Item', { itemCode: baseItem.code }),
            )
          }
        />
      )}
      <ActionRow
        label={t('totals.item.count')}
        isDisabled={uniqueCode === undefined}
        onPress={startCounting}
      />
    </RowGroup>
  );
}
