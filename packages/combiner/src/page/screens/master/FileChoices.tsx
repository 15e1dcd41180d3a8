import type { ReactNode } from 'react';

import {
  ENCODING_LABELS,
  MASTER_ENCODINGS,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import {
  DECIMAL_SEPARATOR_LABELS,
  DECIMAL_SEPARATORS,
  type ImportChoices,
  type ImportOptions,
} from '@shelftally/data/item-master/import/importOptions';

import type { MasterRequest } from '../../../server/masterRoutes';
import { CheckboxRow } from '../../components/CheckboxRow';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';

const ENCODING_OPTIONS = MASTER_ENCODINGS.map(value => ({
  value,
  label: ENCODING_LABELS[value],
}));

const SEPARATOR_OPTIONS = DECIMAL_SEPARATORS.map(value => ({
  value,
  label: DECIMAL_SEPARATOR_LABELS[value],
}));

interface Props {
  request: MasterRequest;
  /** Undefined until the file has been decoded. */
  choices: ImportChoices | undefined;
  onChange: (request: MasterRequest) => void;
}

export function FileChoices({ request, choices, onChange }: Props): ReactNode {
  const { options } = request;
  const changeOptions = (change: ImportOptions): void =>
    onChange({ ...request, options: { ...options, ...change } });
  return (
    <RowGroup title="File">
      <SelectRow
        label="Encoding"
        value={request.encoding}
        options={ENCODING_OPTIONS}
        onChange={encoding => onChange({ ...request, encoding })}
      />
      {choices && (
        <>
          <SelectRow
            label="Decimal separator"
            value={options.decimalSeparator ?? choices.decimalSeparator}
            options={SEPARATOR_OPTIONS}
            onChange={decimalSeparator => changeOptions({ decimalSeparator })}
          />
          <CheckboxRow
            label="File has column names"
            isChecked={options.hasHeader ?? choices.hasHeader}
            onChange={hasHeader => changeOptions({ hasHeader })}
          />
          <CheckboxRow
            label="Codes have no check digit"
            isChecked={options.omitsCheckDigits ?? choices.omitsCheckDigits}
            onChange={omitsCheckDigits => changeOptions({ omitsCheckDigits })}
          />
        </>
      )}
    </RowGroup>
  );
}
