import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  describeRejectionReason,
  type RejectedScan,
} from '@shelftally/data/counting/rejectedScan';
import { formatLocation } from '@shelftally/data/locations/locationKey';

import { Icon, RecordRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import {
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  SIDE_MARGIN,
} from '@app/theme/metrics';

import { describeRejectedScan } from '../describeRejectedScan';
import { selectCatalog } from '../selectors';
import { dismissRejectedScan } from '../thunks';

export function RejectedScanRow({
  scan,
}: {
  scan: RejectedScan;
}): ReactElement {
  const dispatch = useAppDispatch();
  const localizer = useLocalizer();
  const { t, formatText, formatTime } = localizer;
  const name = describeRejectedScan(
    scan,
    useAppSelector(selectCatalog),
    localizer,
  );
  const reason = formatText(describeRejectionReason(scan.reason));
  const location = scan.area && scan.section && formatLocation(scan);
  return (
    <View style={styles.row}>
      <View style={styles.record}>
        <RecordRow
          title={name ?? scan.text}
          isTitleCode={name === null}
          code={
            name !== null && scan.subject.kind === 'item'
              ? scan.text
              : undefined
          }
          detail={[location, formatTime(scan.createdAt), reason]
            .filter(Boolean)
            .join(' · ')}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t('inventory.notCounted.dismissRow', {
          name: name ?? scan.text,
        })}
        // On Android, a scanner's Enter presses whichever focusable button has focus.
        focusable={false}
        onPress={() => dispatch(dismissRejectedScan(scan.id))}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name="close" color="secondaryText" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The button's own padding replaces the row's.
  record: { flex: 1, marginRight: -SIDE_MARGIN },
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
