import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { useGuardedPress } from '../DoubleTapGuard/useGuardedPress';
import { Icon } from '../Icon/Icon';
import { TextButton, type TextButtonProps } from '../TextButton/TextButton';
import { NavigationBar } from './NavigationBar';

export interface ScreenHeaderProps {
  title: string;
  /** Omitted on a tab. */
  onBack?: () => void;
  action?: TextButtonProps;
}

export function ScreenHeader({
  title,
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useLocalizer();
  const handleBack = useGuardedPress(onBack);
  const actionButton = action && <TextButton {...action} />;
  if (Platform.OS === 'android') {
    return (
      <Appbar.Header statusBarHeight={0}>
        {onBack && (
          <Appbar.Action
            isLeading
            accessibilityLabel={t('common.back')}
            icon={BackArrow}
            onPress={handleBack}
          />
        )}
        <Appbar.Content
          title={
            <AppText
              isCompact
              adjustsFontSizeToFit
              numberOfLines={2}
              role="heading"
              variant="appBarTitle"
            >
              {title}
            </AppText>
          }
        />
        {actionButton}
      </Appbar.Header>
    );
  }
  if (onBack) {
    const backButton = (
      <TextButton
        label={t('common.back')}
        icon="chevron-left"
        onPress={onBack}
      />
    );
    return (
      <NavigationBar
        title={title}
        leftButton={backButton}
        rightButton={actionButton}
      />
    );
  }
  return (
    <View style={styles.largeTitleBar}>
      <AppText
        isCompact
        adjustsFontSizeToFit
        role="heading"
        variant="largeTitle"
        style={styles.largeTitle}
      >
        {title}
      </AppText>
      {actionButton}
    </View>
  );
}

function BackArrow(): ReactElement {
  return <Icon name="arrow-left" color="text" />;
}

const styles = StyleSheet.create({
  largeTitleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingTop: 8,
    paddingLeft: SIDE_MARGIN,
    paddingRight: 8,
  },
  largeTitle: { flex: 1 },
});
