import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText, RowGroup, ScreenLayout, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/ServicesContext';
import { GROUP_SPACING, SIDE_MARGIN } from '@app/theme/metrics';

import appIcon from '../../../../assets/icon.png';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useLocalizer();
  const { deviceInfoProvider } = useServices();
  return (
    <ScreenLayout title={t('settings.about.title')} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <Image
          alt={t('settings.about.icon')}
          source={appIcon}
          style={styles.icon}
        />
        <AppText role="heading" variant="figure">
          {t('common.appName')}
        </AppText>
        <AppText color="secondaryText">
          {t('settings.about.version', {
            version: deviceInfoProvider.getAppVersion(),
          })}
        </AppText>
      </View>
      <RowGroup header={t('settings.about.privacy')}>
        <ValueRow
          label={t('settings.about.noCollection')}
          detail={t('settings.about.noCollectionDetail')}
        />
        <ValueRow
          label={t('settings.about.localCount')}
          detail={t('settings.about.localCountDetail')}
        />
        <ValueRow
          label={t('settings.about.unlockRequest')}
          detail={t('settings.about.unlockRequestDetail')}
        />
      </RowGroup>
      <RowGroup footer={t('log.privacy')}>
        <ValueRow
          label={t('log.title')}
          onPress={() => navigation.navigate('ErrorLog')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: 4,
    marginHorizontal: SIDE_MARGIN,
    marginTop: SIDE_MARGIN,
    marginBottom: GROUP_SPACING,
  },
  icon: { width: 80, height: 80, marginBottom: 8, borderRadius: 18 },
});
