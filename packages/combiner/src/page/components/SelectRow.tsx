import { type ReactNode, useId } from 'react';

import { useLocalizer } from '../LocalizerContext';

interface Props<Value> {
  label: string;
  /** A value that no option has shows as "Choose…". */
  value: Value | null;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function SelectRow<Value>({
  label,
  value,
  options,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useLocalizer();
  const selectId = useId();
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <div className="row">
      <label className="grow" htmlFor={selectId}>
        {label}
      </label>
      <select
        id={selectId}
        value={selectedIndex}
        onChange={event => {
          const option = options[Number(event.target.value)];
          if (option) onChange(option.value);
        }}
      >
        {selectedIndex < 0 && (
          <option value={-1}>{t('combinerPage.choose')}</option>
        )}
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}
