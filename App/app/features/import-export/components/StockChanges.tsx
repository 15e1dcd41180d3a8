import type { ReactElement } from 'react';

import {
  STOCK_LIST_NAMES,
  type StockListName,
} from '@shelftally/data/pos/planStockUpdate';
import type { PosFile } from '@shelftally/data/pos/posDraft';

import { ActionRow, RowGroup, ValueRow } from '@app/components';
import { CountedDepartmentsRow } from '@app/features/departments/components/CountedDepartmentsRow';
import { selectItemCount } from '@app/features/item-master/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { StockLineRow } from './StockLineList';

const PREVIEW_LINE_COUNT = 5;

interface Props {
  file: PosFile;
  onShowAll: (name: StockListName) => void;
}

/** The rows that the file sets to zero, and the counted items that it omits. */
export function StockChanges({ file, onShowAll }: Props): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const hasMaster = useAppSelector(selectItemCount) > 0;
  return (
    <>
      <RowGroup footer={hasMaster ? t('posFile.review.zeroHelp') : undefined}>
        <ValueRow
          label={t('posFile.review.rows')}
          value={formatNumber(file.rowCount)}
        />
        {hasMaster && <CountedDepartmentsRow />}
      </RowGroup>
      {STOCK_LIST_NAMES.filter(name => file[name].length > 0).map(name => {
        const total = file[name].length;
        return (
          <RowGroup
            key={name}
            header={t(`posFile.lists.${name}.title`, { total })}
            footer={t(`posFile.lists.${name}.footer`)}
          >
            {file[name].slice(0, PREVIEW_LINE_COUNT).map((line, index) => (
              <StockLineRow key={index} line={line} />
            ))}
            {total > PREVIEW_LINE_COUNT && (
              <ActionRow
                label={t('posFile.review.showAll', { total })}
                onPress={() => onShowAll(name)}
              />
            )}
          </RowGroup>
        );
      })}
    </>
  );
}
