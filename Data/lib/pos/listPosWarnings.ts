import { createMessage, type Message } from '../i18n/message';
import { OMITTED_LIST_NAMES } from './planStockUpdate';
import type { PosFile } from './posDraft';

interface PosWarning {
  title: Message;
  message: Message;
}

/** Returns what the user must read before the file is written. */
export function listPosWarnings(file: Omit<PosFile, 'chunks'>): PosWarning[] {
  const warnings = [
    file.rowCount === 0
      ? {
          title: createMessage('posFile.review.noRowsTitle'),
          message: createMessage('posFile.review.noRows'),
        }
      : {
          title: createMessage('posFile.review.warningTitle'),
          message: createMessage('posFile.review.warning', {
            zeroedCount: file.zeroedLines.length,
            omittedCount: OMITTED_LIST_NAMES.reduce(
              (sum, name) => sum + file[name].length,
              0,
            ),
          }),
        },
  ];
  if (file.priceLineNotice) {
    warnings.push({
      title: createMessage('posFile.priceLines.title'),
      message: file.priceLineNotice,
    });
  }
  return warnings;
}
