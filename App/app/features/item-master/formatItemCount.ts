import { formatCount } from '@app/format/counts';

export function formatItemCount(itemCount: number): string {
  return formatCount(itemCount, 'item', 'items');
}
