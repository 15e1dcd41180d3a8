import type { ReactElement } from 'react';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import { ChoiceRow, RowGroup } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { addLabelPattern, removeLabelPattern } from '../thunks';

export function PresetList(): ReactElement {
  const { t, formatText } = useLocalizer();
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
      header={t('settings.labelPatterns.presetsHeader')}
      footer={t('settings.labelPatterns.presetsFooter')}
    >
      {LABEL_PATTERN_PRESETS.map(({ name, pattern }) => (
        <ChoiceRow
          key={pattern}
          role="checkbox"
          label={formatText(name)}
          detail={pattern}
          isDetailCode
          isSelected={labelPatterns.includes(pattern)}
          onPress={() => togglePattern(pattern)}
        />
      ))}
    </RowGroup>
  );
}
