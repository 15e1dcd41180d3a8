import { formatNumber } from './numbers';

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

export function formatItemCount(itemCount: number): string {
  return formatCount(itemCount, 'item', 'items');
}

export function formatUnitCount(quantity: number): string {
  return formatCount(quantity, 'unit', 'units');
}
