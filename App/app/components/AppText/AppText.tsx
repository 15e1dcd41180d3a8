import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, useThemeColors } from '@app/theme/colors';
import { FIXED_LAYOUT_FONT_SCALE } from '@app/theme/metrics';
import {
  MONOSPACE_FONT,
  TEXT_STYLES,
  type TextVariant,
} from '@app/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Monospace, for item codes. */
  isCode?: boolean;
  /** Tabular numerals, for quantities and amounts. */
  isFigure?: boolean;
  /** One line with a limited text scale, for a bar or panel of fixed height. */
  isCompact?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isCode,
  isFigure,
  isCompact,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? FIXED_LAYOUT_FONT_SCALE : undefined}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCode && styles.code,
        isFigure && styles.figure,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  code: { fontFamily: MONOSPACE_FONT },
  figure: { fontVariant: ['tabular-nums'] },
});
