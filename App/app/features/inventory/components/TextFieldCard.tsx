import type { ReactElement, Ref } from 'react';
import { type KeyboardTypeOptions, StyleSheet, View } from 'react-native';

import { AppText, TextField, type TextFieldHandle } from '@app/components';
import { useDraftText } from '@app/hooks/useDraftText';
import { useThemeColors } from '@app/theme/colors';
import { FIXED_LAYOUT_FONT_SCALE, GROUP_RADIUS } from '@app/theme/metrics';
import { TEXT_STYLES } from '@app/theme/typography';

/** The most characters that fit the card at full size on a 360-point display. */
const MAX_LARGE_TEXT_LENGTH = 9;

export type FinishTrigger = 'enter' | 'keypadClose' | 'blur';

interface Props {
  ref?: Ref<TextFieldHandle>;
  label: string;
  value: string;
  placeholder: string;
  isHighlighted: boolean;
  acceptsScans?: boolean;
  keyboardType?: KeyboardTypeOptions;
  /** Called when editing ends. `text` is null when it was not edited. */
  onFinish: (
    text: string | null,
    trigger: FinishTrigger,
    scannedText?: string,
  ) => void;
}

/** A half-width card that is one text input, with its label drawn over it. */
export function TextFieldCard({
  ref,
  label,
  value,
  placeholder,
  isHighlighted,
  acceptsScans,
  keyboardType,
  onFinish,
}: Props): ReactElement {
  const colors = useThemeColors();
  const { text, setText, commitText } = useDraftText(value);

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isHighlighted ? colors.tint : colors.surface,
        },
      ]}
    >
      <TextField
        ref={ref}
        selectTextOnFocus
        acceptsScans={acceptsScans}
        autoCapitalize="characters"
        keyboardType={keyboardType}
        label={label}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        onBlur={() => onFinish(commitText(), 'blur')}
        onSubmit={(_text, scannedText) =>
          onFinish(commitText(), 'enter', scannedText)
        }
        onKeypadClose={() => onFinish(commitText(), 'keypadClose')}
        style={[
          styles.field,
          text !== '' && TEXT_STYLES.title,
          text.length > MAX_LARGE_TEXT_LENGTH && TEXT_STYLES.footnote,
        ]}
      />
      <View aria-hidden style={styles.label}>
        <AppText
          isCompact
          variant="detail"
          color={isHighlighted ? 'tint' : 'secondaryText'}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '50%',
    flexShrink: 1,
    borderRadius: GROUP_RADIUS,
    borderWidth: 2,
  },
  field: { flex: 1, paddingTop: 16, paddingHorizontal: 10 },
  label: { position: 'absolute', top: 3, left: 10, pointerEvents: 'none' },
});
