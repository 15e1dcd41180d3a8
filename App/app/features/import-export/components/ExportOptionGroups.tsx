import type { ReactElement } from 'react';

import {
  EXPORT_FORMATS,
  EXPORT_MODES,
  type ExportFormat,
  type ExportMode,
} from '@shelftally/data/exports/exportOptions';

import { ChoiceRow, RowGroup } from '@app/components';

const OPTION_TEXTS: Record<
  ExportFormat | ExportMode,
  { label: string; detail: string }
> = {
  csv: { label: 'CSV', detail: 'For customers and spreadsheets' },
  json: { label: 'JSON', detail: 'For combining several phones' },
  asc: { label: 'ASC', detail: 'For other inventory software' },
  detailed: { label: 'Detailed', detail: 'Every entry, with area and section' },
  summarized: { label: 'Summarized', detail: 'One total for each code' },
};

interface Props {
  format: ExportFormat;
  mode: ExportMode;
  onChangeFormat: (format: ExportFormat) => void;
  onChangeMode: (mode: ExportMode) => void;
}

export function ExportOptionGroups({
  format,
  mode,
  onChangeFormat,
  onChangeMode,
}: Props): ReactElement {
  return (
    <>
      <RowGroup header="Format">
        {EXPORT_FORMATS.map(option => (
          <ChoiceRow
            key={option}
            {...OPTION_TEXTS[option]}
            isSelected={option === format}
            onPress={() => onChangeFormat(option)}
          />
        ))}
      </RowGroup>
      <RowGroup header="Mode">
        {EXPORT_MODES.map(option => (
          <ChoiceRow
            key={option}
            {...OPTION_TEXTS[option]}
            isSelected={option === mode}
            onPress={() => onChangeMode(option)}
          />
        ))}
      </RowGroup>
    </>
  );
}
