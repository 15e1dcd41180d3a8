import { createMessage, type Message } from '@shelftally/data/i18n/message';
import type { ShelfCheckResult } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import type { IconName } from '@app/components';
import type { ColorName } from '@app/theme/colors';
import { LEVEL_STYLES } from '@app/theme/levels';

export interface ResultDescription {
  title: Message;
  color: ColorName;
  icon: IconName;
}

export function describeCheckResult({
  match,
}: ShelfCheckResult): ResultDescription {
  return match
    ? { title: createMessage('shelfCheck.match'), ...LEVEL_STYLES.success }
    : { title: createMessage('shelfCheck.mismatch'), ...LEVEL_STYLES.error };
}
