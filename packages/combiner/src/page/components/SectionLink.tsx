import type { ReactNode } from 'react';

import type { Location } from '@shelftally/data/schema';

import { describeLocation } from '../../labels';
import { useLocalizer } from '../LocalizerContext';
import { formatRoute, useRoute } from '../useRoute';

/** Opens a section over the current screen. */
export function SectionLink({
  location: { area, section },
}: {
  location: Location;
}): ReactNode {
  const { formatText } = useLocalizer();
  return (
    <a href={formatRoute(useRoute(), { area, section })}>
      {formatText(describeLocation({ area, section }))}
    </a>
  );
}
