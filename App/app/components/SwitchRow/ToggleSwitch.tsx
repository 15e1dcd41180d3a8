import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

export interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch after its visible label, `children`. Pressing either toggles it. */
export function ToggleSwitch({
  label,
  isOn,
  onChange,
  children,
}: PropsWithChildren<ToggleSwitchProps>): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        {children}
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.secondaryText, true: colors.tint }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
  },
});
