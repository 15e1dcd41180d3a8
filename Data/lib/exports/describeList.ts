import { createMessage, type DisplayText } from '../i18n/message';

const MAX_LISTED_ITEMS = 10;

/** Names the first of `items`, which is not empty, and counts the rest. */
export function describeList(items: readonly DisplayText[]): DisplayText {
  const list = items
    .slice(0, MAX_LISTED_ITEMS)
    .reduce((head, item) =>
      createMessage('exporting.list.append', { list: head, item }),
    );
  const count = items.length - MAX_LISTED_ITEMS;
  return count > 0
    ? createMessage('exporting.list.truncated', { list, count })
    : list;
}
