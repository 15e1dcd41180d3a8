import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextButton } from '@app/components';
import { useThemeColors } from '@app/theme/colors';

interface Props {
  color: 'tint' | 'amber';
  title: string;
  subject: string;
  hint?: string;
  buttons: { label: string; onPress: () => void }[];
}

/** The layout of every inline prompt. */
export function PromptFrame({
  color,
  title,
  subject,
  hint,
  buttons,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      aria-live="assertive"
      style={[styles.panel, { backgroundColor: colors[color] }]}
    >
      <AppText
        isCompact
        adjustsFontSizeToFit

        variant="title"
        color="onAccent"
      >
        {title}
      </AppText>
      <View style={styles.body}>
        <View accessible style={styles.text}>
          <AppText isCompact color="onAccent">
            {subject}
          </AppText>
          {hint !== undefined && (
            <AppText
              isCompact
              adjustsFontSizeToFit
              variant="footnote"
              color="onAccent"
            >
              {hint}
            </AppText>
          )}
        </View>
        {buttons.map(button => (
          <TextButton key={button.label} isBold color="onAccent" {...button} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 4,
  },
  body: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
