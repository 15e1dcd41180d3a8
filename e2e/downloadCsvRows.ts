import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

/** Clicks a control that downloads a CSV file, and returns the file's rows. */
export async function downloadCsvRows(control) {
  const download = control.page().waitForEvent('download');
  await control.click();
  const text = await readFile(await (await download).path(), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
