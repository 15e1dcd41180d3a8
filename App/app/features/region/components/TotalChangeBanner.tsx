import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@shelftally/data/i18n/message';

import { NoticeBanner } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch } from '@app/redux/hooks';
import { CONTROL_SPACING } from '@app/theme/metrics';

import { previewCurrency } from '../thunks';

/** Shows what choosing the currency `code` would do to the count's total. */
export function TotalChangeBanner({ code }: { code: string }): ReactElement {
  const { t, formatText } = useLocalizer();
  const dispatch = useAppDispatch();
  const { isRunning, result, startJob } = useJob<Message | null>();

  useEffect(() => {
    startJob(options =>
      dispatch(previewCurrency({ code, isChosen: true }, options)),
    );
  }, [code, dispatch, startJob]);

  const resultText = result
    ? formatText(result)
    : t('region.currency.totalStays', { code });
  return (
    <View style={styles.container}>
      <NoticeBanner
        level={result && !isRunning ? 'attention' : 'info'}
        title={isRunning ? t('region.currency.checkingTotal') : resultText}
        message={t('region.currency.footer')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: CONTROL_SPACING },
});
