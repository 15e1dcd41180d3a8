import type { ComponentProps, ReactNode } from 'react';

import { TextField } from './TextField';

export function TextFieldRow(
  props: ComponentProps<typeof TextField>,
): ReactNode {
  return (
    <div className="row">
      <TextField {...props} />
    </div>
  );
}
