import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { Icon, ScanCapture, TextField, useScanInput } from '@app/components';
import { useThemeColors } from '@app/theme/colors';
import {
  CONTROL_SPACING,
  FIXED_LAYOUT_FONT_SCALE,
  GROUP_RADIUS,
  SIDE_MARGIN,
} from '@app/theme/metrics';

import type { ItemSearch } from '../hooks/useItemSearch';
import { IconButton } from './IconButton';

/** The search field. Until it is tapped, a covered input receives the scans. */
export function SearchBar({ search }: { search: ItemSearch }): ReactElement {
  const colors = useThemeColors();
  const isScreenFocused = useIsFocused();
  const { inputRef, lineBuffer, focusScanField } = useScanInput();
  const [isCapturing, setIsCapturing] = useState(false);

  function submitScan(): void {
    const line = lineBuffer.takeLine();
    if (line.trim() !== '') search.replaceQuery(line);
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" color="secondaryText" />
      <TextField
        selectTextOnFocus
        label="Search"
        placeholder="Search or scan"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        value={search.text}
        onChangeText={search.changeText}
        onBlur={() => {
          search.submitText();
          focusScanField();
        }}
        style={styles.field}
      />
      {search.text !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color="secondaryText"
          onPress={() => search.replaceQuery('')}
        />
      )}
      <View>
        {isScreenFocused && (
          <ScanCapture
            inputRef={inputRef}
            lineBuffer={lineBuffer}
            onEnter={submitScan}
            onFocus={() => setIsCapturing(true)}
            onBlur={() => {
              setIsCapturing(false);
              // A partial line would otherwise become the start of the next scan.
              lineBuffer.setLine('');
            }}
          />
        )}
        <IconButton
          label={isCapturing ? 'Ready to scan' : 'Resume scanning'}
          icon={isCapturing ? 'barcode-scan' : 'barcode-off'}
          color={isCapturing ? 'green' : 'amber'}
          onPress={focusScanField}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SIDE_MARGIN,
    marginVertical: CONTROL_SPACING,
    paddingLeft: 12,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
  field: { flex: 1, minWidth: 0, marginLeft: CONTROL_SPACING },
});
