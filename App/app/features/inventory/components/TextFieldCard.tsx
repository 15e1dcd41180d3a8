import type { ReactElement } from 'react';
import { type KeyboardTypeOptions, StyleSheet } from 'react-native';

import { TextField } from '@app/components';
import { useDraftText } from '@app/hooks/useDraftText';
import { FIXED_LAYOUT_FONT_SCALE } from '@app/theme/metrics';
import { TEXT_STYLES } from '@app/theme/typography';

import { FieldCard } from './FieldCard';

interface Props {
  label: string;
  value: string;
  placeholder: string;
  isHighlighted: boolean;
  keyboardType?: KeyboardTypeOptions;
  /** Receives the edited text on Enter, or when the field loses focus. */
  onCommit: (text: string) => void;
  onEnter: () => void;
}

export function TextFieldCard({
  label,
  value,
  placeholder,
  isHighlighted,
  keyboardType,
  onCommit,
  onEnter,
}: Props): ReactElement {
  const { text, setText, commitText } = useDraftText(value, onCommit);
  return (
    <FieldCard label={label} isHighlighted={isHighlighted}>
      <TextField
        selectTextOnFocus
        autoCapitalize="characters"
        keyboardType={keyboardType}
        label={label}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        onBlur={commitText}
        onSubmit={() => {
          commitText();
          onEnter();
        }}
        style={[styles.field, text !== '' && TEXT_STYLES.title]}
      />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0, paddingRight: 2, textAlign: 'right' },
});
