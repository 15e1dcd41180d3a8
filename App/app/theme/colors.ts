import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  page: '#F2F2F6',
  surface: '#FFFFFF',
  pressedSurface: '#E1E1E6',
  separator: '#C7C7C9',
  text: '#000000',
  secondaryText: '#68686D',
  tint: '#1F63DB',
  green: '#1B7A36',
  red: '#C9281C',
  amber: '#9A5200',
  /** Text on a tint, green, red or amber fill. */
  onAccent: '#FFFFFF',
  switchThumb: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  page: '#000000',
  surface: '#1C1C1E',
  pressedSurface: '#323236',
  separator: '#3E3E40',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  tint: '#3A82F7',
  green: '#32D74B',
  red: '#FF453A',
  amber: '#FF9F0A',
  onAccent: '#000000',
  switchThumb: '#FFFFFF',
};

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useThemeColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}
