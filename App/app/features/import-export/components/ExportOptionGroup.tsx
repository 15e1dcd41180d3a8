import type { ReactElement } from 'react';

import type {
  ExportFormat,
  ExportMode,
} from '@shelftally/data/exports/exportOptions';

import { ChoiceRow, RowGroup } from '@app/components';

type ExportOption = ExportFormat | ExportMode;

const OPTION_TEXTS: Record<ExportOption, { label: string; detail: string }> = {
  csv: { label: 'CSV', detail: 'For customers and spreadsheets' },
  json: { label: 'JSON', detail: 'For combining several phones' },
  asc: { label: 'ASC', detail: 'For other inventory software' },
  detailed: { label: 'Detailed', detail: 'Every entry, with area and section' },
  summarized: { label: 'Summarized', detail: 'One total for each code' },
};

interface Props<Option> {
  header: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function ExportOptionGroup<Option extends ExportOption>({
  header,
  options,
  selectedOption,
  onSelect,
}: Props<Option>): ReactElement {
  return (
    <RowGroup header={header}>
      {options.map(option => (
        <ChoiceRow
          key={option}
          label={OPTION_TEXTS[option].label}
          detail={OPTION_TEXTS[option].detail}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </RowGroup>
  );
}
