import type { ShelfCheckResult } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import type { IconName } from '@app/components';
import type { ColorName } from '@app/theme/colors';
import { LEVEL_STYLES } from '@app/theme/levels';

export interface ResultDescription {
  title: string;
  color: ColorName;
  icon: IconName;
}

export function describeCheckResult({
  match,
}: ShelfCheckResult): ResultDescription {
  return match
    ? { title: 'Match', ...LEVEL_STYLES.success }
    : { title: 'Mismatch', ...LEVEL_STYLES.error };
}
