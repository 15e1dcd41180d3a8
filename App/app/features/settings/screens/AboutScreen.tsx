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
    <ScreenLayout title="About" onBack={navigation.goBack}>
      <View style={styles.identity}>
        <Image alt="Shelftally icon" source={appIcon} style={styles.icon} />
        <AppText role="heading" variant="figure">
          Shelftally
        </AppText>
        <AppText color="secondaryText">
          {`Version ${deviceInfoProvider.getAppVersion()}`}
        </AppText>
      </View>
      <RowGroup header="Privacy">
        <ValueRow
          label="No user data is collected"
          detail="There are no accounts, adverts or analytics."
        />
        <ValueRow
          label="Your count stays on this phone"
          detail="It leaves only when you share an export, or send it over Wi-Fi to the host that you set."
        />
        <ValueRow
          label="Unlocking makes one request"
          detail="It sends the purchase e-mail and the device ID, so that the unlock server can tie the purchase to this phone. The app never stores the e-mail."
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
