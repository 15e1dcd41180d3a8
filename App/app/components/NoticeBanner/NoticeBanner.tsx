import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { type Level, LEVEL_STYLES } from '@app/theme/levels';
import { GROUP_RADIUS, ROW_MIN_HEIGHT, SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { TextButton, type TextButtonProps } from '../TextButton/TextButton';

export interface NoticeBannerProps {
  level: Level;
  title: string;
  message?: string;
  action?: TextButtonProps;
  /** Limits the text scale of a banner that is outside the scroll view. */
  maxFontSizeMultiplier?: number;
}

export function NoticeBanner({
  level,
  title,
  message,
  action,
  maxFontSizeMultiplier,
}: NoticeBannerProps): ReactElement {
  const colors = useThemeColors();
  const { color, icon } = LEVEL_STYLES[level];
  // Tinted text would look like an action.
  const titleColor = color === 'tint' ? 'text' : color;
  return (
    <View style={[styles.banner, { backgroundColor: colors.surface }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View
          accessible
          role={level === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}
        >
          <AppText
            variant="recordTitle"
            color={titleColor}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.title}
          >
            {title}
          </AppText>
          {message ? (
            <AppText
              variant="footnote"
              maxFontSizeMultiplier={maxFontSizeMultiplier}
            >
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: ROW_MIN_HEIGHT,
    marginHorizontal: SIDE_MARGIN,
    marginBottom: SIDE_MARGIN,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: GROUP_RADIUS,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // An action that would leave the text less than this basis moves below it.
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    gap: 2,
    paddingVertical: 10,
    paddingRight: 4,
  },
  title: { fontWeight: '600' },
});
