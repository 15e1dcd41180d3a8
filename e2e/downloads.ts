import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

/** Clicks a control that downloads a UTF-8 file, and returns the file's text. */
export async function downloadText(control) {
  const download = control.page().waitForEvent('download');
  await control.click();
  return readFile(await (await download).path(), 'utf8');
}

export async function downloadCsvRows(control) {
  const text = await downloadText(control);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
