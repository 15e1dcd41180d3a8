import type { ComponentProps, ReactElement } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { type ColorName, useThemeColors } from '@app/theme/colors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, color = 'tint', size = 24 }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
