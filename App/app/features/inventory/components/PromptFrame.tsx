import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextButton } from '@app/components';
import { useThemeColors } from '@app/theme/colors';

interface Props {
  color: 'tint' | 'amber';
  title: string;
  subject: string;
  hint: string;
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
    <View style={[styles.panel, { backgroundColor: colors[color] }]}>
      <View accessible aria-live="assertive" style={styles.text}>
        <AppText
          isCompact
          adjustsFontSizeToFit
          variant="title"
          color="onAccent"
        >
          {title}
        </AppText>
        <AppText isCompact color="onAccent">
          {subject}
        </AppText>
        <AppText
          isCompact
          adjustsFontSizeToFit
          variant="footnote"
          color="onAccent"
        >
          {hint}
        </AppText>
      </View>
      <View style={styles.buttons}>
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
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
  },
  text: { flex: 1, gap: 2 },
  buttons: { alignItems: 'flex-end' },
});
