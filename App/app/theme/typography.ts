import { Platform, StyleSheet } from 'react-native';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontSize: 44, fontWeight: '700' },
  largeTitle: { fontSize: 32, fontWeight: '700' },
  figure: { fontSize: 24, fontWeight: '700' },
  appBarTitle: { fontSize: 22 },
  title: { fontSize: 20, fontWeight: '600' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  recordTitle: { fontSize: 16 },
  footnote: { fontSize: 14 },
  groupHeader: { fontSize: 13, textTransform: 'uppercase' },
  detail: { fontSize: 12 },
  tabLabel: { fontSize: 10, fontWeight: '500' },
});

export type TextVariant = keyof typeof TEXT_STYLES;

export const MONOSPACE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
