import type { ReactElement } from 'react';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import { ChoiceRow, RowGroup } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { addLabelPattern, removeLabelPattern } from '../thunks';

export function PresetList(): ReactElement {
  const dispatch = useAppDispatch();
  const { labelPatterns } = useAppSelector(selectSettings);

  function togglePattern(pattern: string): void {
    if (labelPatterns.includes(pattern)) {
      dispatch(removeLabelPattern(pattern));
      return;
    }
    const error = dispatch(addLabelPattern(pattern));
    if (error !== null) {
      dispatch(announceNotice({ level: 'error', messages: [error] }));
    }
  }

  return (
    <RowGroup
      header="Presets"
      footer="Stores can set their scales differently, so try a real label in the scanner test."
    >
      {LABEL_PATTERN_PRESETS.map(({ name, pattern }) => (
        <ChoiceRow
          key={pattern}
          role="checkbox"
          label={name}
          detail={pattern}
          isDetailCode
          isSelected={labelPatterns.includes(pattern)}
          onPress={() => togglePattern(pattern)}
        />
      ))}
    </RowGroup>
  );
}
