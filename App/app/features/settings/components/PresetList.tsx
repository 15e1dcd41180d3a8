import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import { AppText, ChoiceRow, RowGroup } from '@app/components';
import { useAppDispatch } from '@app/redux/hooks';
import { SIDE_MARGIN } from '@app/theme/metrics';

import { addLabelPattern, removeLabelPattern } from '../thunks';

interface Props {
  savedPatterns: readonly string[];
}

/** The error applies only while the saved patterns are those that caused it. */
interface Rejection extends Props {
  pattern: string;
  error: string;
}

export function PresetList({ savedPatterns }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [rejection, setRejection] = useState<Rejection | null>(null);

  function togglePattern(pattern: string): void {
    if (savedPatterns.includes(pattern)) {
      dispatch(removeLabelPattern(pattern));
      return;
    }
    const error = dispatch(addLabelPattern(pattern));
    if (error !== null) setRejection({ savedPatterns, pattern, error });
  }

  return (
    <RowGroup
      header="Presets"
      footer="Stores can set their scales differently, so try a real label in the scanner test."
    >
      {LABEL_PATTERN_PRESETS.map(({ name, pattern }) => (
        <View key={pattern}>
          <ChoiceRow
            role="checkbox"
            label={name}
            detail={pattern}
            isSelected={savedPatterns.includes(pattern)}
            onPress={() => togglePattern(pattern)}
          />
          {rejection?.pattern === pattern &&
            rejection.savedPatterns === savedPatterns && (
              <AppText
                role="alert"
                variant="footnote"
                color="red"
                style={styles.error}
              >
                {rejection.error}
              </AppText>
            )}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SIDE_MARGIN, paddingBottom: 10 },
});
