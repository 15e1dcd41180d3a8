import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import type { LineBuffer } from './lineBuffer';
import { useDisplayedLine } from './useDisplayedLine';

interface Props {
  lineBuffer: LineBuffer;
  placeholder: string;
}

/** Draws the line. The native input is invisible, because its text accumulates. */
export function LineDisplay(props: Props): ReactElement {
  return (
    <View style={styles.display}>
      <Icon name="barcode-scan" color="green" />
      <LineText {...props} />
    </View>
  );
}

/** Apart from `LineDisplay`, so that a key renders only this text. */
function LineText({ lineBuffer, placeholder }: Props): ReactElement {
  const line = useDisplayedLine(lineBuffer);
  return (
    <AppText
      isCompact
      adjustsFontSizeToFit={line === ''}
      isCode={line !== ''}
      color={line === '' ? 'secondaryText' : 'text'}
      ellipsizeMode={line === '' ? 'tail' : 'head'}
      style={styles.text}
    >
      {line || placeholder}
    </AppText>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
  },
  text: { flex: 1 },
});
