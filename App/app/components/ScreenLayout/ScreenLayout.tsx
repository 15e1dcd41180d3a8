import type { ReactElement } from 'react';

import { type ScreenBodyProps, ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export function ScreenLayout({
  hasList,
  children,
  ...headerProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  return (
    <ScreenFrame header={<ScreenHeader {...headerProps} />} hasList={hasList}>
      {children}
    </ScreenFrame>
  );
}
