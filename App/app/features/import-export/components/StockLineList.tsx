import type { ReactElement } from 'react';

import type { StockLine } from '@shelftally/data/pos/countStock';
import type { StockListName } from '@shelftally/data/pos/planStockUpdate';

import {
  GroupHeader,
  ModalLayout,
  RecordList,
  RecordRow,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

interface Props {
  name: StockListName;
  lines: StockLine[];
  onClose: () => void;
}

export function StockLineList({ name, lines, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const title = t(`posFile.lists.${name}.title`, { total: lines.length });
  return (
    <ModalLayout
      hasList
      title={t('posFile.title')}
      confirmAction={{ label: t('common.done'), onPress: onClose }}
    >
      <RecordList
        getRows={limit => [...lines.slice(0, limit).entries()]}
        getKey={([index]) => String(index)}
        renderRow={([, line]) => <StockLineRow line={line} />}
        header={<GroupHeader title={title} />}
      />
    </ModalLayout>
  );
}

export function StockLineRow({ line }: { line: StockLine }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <RecordRow
      title={line.description || t('common.unknownItem')}
      code={line.code}
      figure={formatNumber(line.quantity)}
    />
  );
}
