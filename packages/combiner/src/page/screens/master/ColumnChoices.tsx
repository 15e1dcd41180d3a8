import type { ReactNode } from 'react';

import {
  FIELD_LABELS,
  isOptionalField,
  MASTER_FIELDS,
  type MasterField,
} from '@shelftally/data/item-master/import/importOptions';

import type {
  MasterPreview,
  MasterRequest,
} from '../../../server/masterRoutes';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';

const NO_COLUMN_OPTION = { value: null, label: 'None' };

interface Props {
  request: MasterRequest;
  preview: MasterPreview;
  onChange: (request: MasterRequest) => void;
}

export function ColumnChoices({
  request,
  preview,
  onChange,
}: Props): ReactNode {
  const { options } = request;
  const selectedColumns = { ...preview.choices.columns, ...options.columns };
  const columnOptions = preview.fileColumns.map(({ name, sample }, index) => ({
    value: index,
    label: sample ? `${name} (${sample})` : name,
  }));

  function changeColumn(field: MasterField, columnIndex: number | null): void {
    const columns = { ...options.columns, [field]: columnIndex };
    onChange({ ...request, options: { ...options, columns } });
  }

  return (
    <RowGroup title="Columns">
      {MASTER_FIELDS.map(field => (
        <SelectRow<number | null>
          key={field}
          label={FIELD_LABELS[field]}
          value={selectedColumns[field]}
          options={
            isOptionalField(field)
              ? [NO_COLUMN_OPTION, ...columnOptions]
              : columnOptions
          }
          onChange={columnIndex => changeColumn(field, columnIndex)}
        />
      ))}
    </RowGroup>
  );
}
