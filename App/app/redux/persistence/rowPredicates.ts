// These repeat `entrySchema` and `masterItemSchema`, because parsing every row
// with zod would make the start five times slower. A test keeps them in step.
import { entrySchema } from '@shelftally/data/schema';

const ENTRY_SOURCES = new Set<unknown>(entrySchema.shape.source.options);

export function isEntry(row: unknown): boolean {
  return (
    isObject(row) &&
    typeof row.id === 'string' &&
    typeof row.area === 'string' &&
    typeof row.section === 'string' &&
    typeof row.code === 'string' &&
    Number.isFinite(row.quantity) &&
    typeof row.unknown === 'boolean' &&
    ENTRY_SOURCES.has(row.source) &&
    Number.isSafeInteger(row.createdAt) &&
    Number.isSafeInteger(row.updatedAt)
  );
}

export function isMasterItem(row: unknown): boolean {
  if (!isObject(row)) return false;
  const {
    unitPrice,
    unitCost,
    department,
    onHandQuantity,
    unit,
    alternateCodes,
    pack,
  } = row;
  return (
    typeof row.code === 'string' &&
    typeof row.description === 'string' &&
    (unitPrice === undefined || Number.isSafeInteger(unitPrice)) &&
    (unitCost === undefined || Number.isSafeInteger(unitCost)) &&
    (department === undefined || typeof department === 'string') &&
    (onHandQuantity === undefined || Number.isFinite(onHandQuantity)) &&
    (unit === undefined || typeof unit === 'string') &&
    (alternateCodes === undefined || isStringArray(alternateCodes)) &&
    (pack === undefined || isPack(pack))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isStringArray(value: unknown): boolean {
  return (
    Array.isArray(value) && value.every(element => typeof element === 'string')
  );
}

function isPack(value: unknown): boolean {
  return (
    isObject(value) &&
    typeof value.baseCode === 'string' &&
    Number.isFinite(value.size)
  );
}
