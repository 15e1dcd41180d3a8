import type { ReactNode } from 'react';

import { SelectRow } from '../../components/SelectRow';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  label: string;
  /** An empty name is offered as "None". */
  names: string[];
  value: string;
  onChange: (name: string) => void;
}

export function VisitSelectRow({ names, ...props }: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <SelectRow
      {...props}
      options={Array.from(new Set([...names, props.value]), name => ({
        value: name,
        label: name || t('combinerPage.visits.noPrevious'),
      }))}
    />
  );
}
