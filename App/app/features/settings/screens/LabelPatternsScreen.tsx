import type { ReactElement } from 'react';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import { RowGroup, ScreenLayout, TextButton, ValueRow } from '@app/components';
import { NotSavedBanner } from '@app/features/storage/components/NotSavedBanner';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { CodeRow } from '../components/CodeRow';
import { CustomPatternForm } from '../components/CustomPatternForm';
import { PresetList } from '../components/PresetList';
import { selectSettings } from '../selectors';
import { removeLabelPattern } from '../thunks';

export function LabelPatternsScreen({
  navigation,
}: ScreenProps<'LabelPatterns'>): ReactElement {
  const dispatch = useAppDispatch();
  const { labelPatterns } = useAppSelector(selectSettings);
  return (
    <ScreenLayout title="Scale labels" onBack={navigation.goBack}>
      <NotSavedBanner />
      <RowGroup
        header="In use"
        footer="A label finds the master item that has its code with zeros for the price or weight."
      >
        {labelPatterns.length === 0 && (
          <ValueRow
            label="No patterns"
            detail="Scale labels count as unknown items. Choose a preset or add a pattern to value them."
          />
        )}
        {labelPatterns.map(pattern => (
          <CodeRow
            key={pattern}
            label={getPatternName(pattern)}
            code={pattern}
            button={
              <TextButton
                label="Remove"
                color="red"
                onPress={() => dispatch(removeLabelPattern(pattern))}
              />
            }
          />
        ))}
      </RowGroup>
      <PresetList savedPatterns={labelPatterns} />
      <CustomPatternForm />
    </ScreenLayout>
  );
}

function getPatternName(pattern: string): string {
  return (
    LABEL_PATTERN_PRESETS.find(preset => preset.pattern === pattern)?.name ??
    'Custom'
  );
}
