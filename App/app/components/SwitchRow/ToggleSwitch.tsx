import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

export interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleSwitch({
  label,
  isOn,
  onChange,
}: ToggleSwitchProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.secondaryText, true: colors.tint }}
    />
  );
}
