import { runToCompletion } from '../../../batchJob';
import type { MasterItem } from '../../../schema';
import type { ImportOptions } from '../importOptions';
import { type MasterImport, parseItemMasterCsv } from '../parseItemMasterCsv';

interface ImportResult extends MasterImport {
  items: MasterItem[];
  /** Cents by code. */
  prices: Record<string, number>;
}

/** Runs an import to completion. An array is joined as lines. */
export function importCsv(
  csv: string | string[],
  options?: ImportOptions,
): ImportResult {
  const text = Array.isArray(csv) ? csv.join('\n') : csv;
  const masterImport = runToCompletion(parseItemMasterCsv(text, options));
  const items = masterImport.pages.flat();
  const prices = Object.fromEntries(
    items.map(item => [item.code, item.unitPrice / 100]),
  );
  return { ...masterImport, items, prices };
}

export function createLines(
  lineCount: number,
  createLine: (index: number) => string,
): string[] {
  return Array.from({ length: lineCount }, (_, index) => createLine(index));
}
