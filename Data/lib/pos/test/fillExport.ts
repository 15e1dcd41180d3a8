import { createEntry, createItem } from '../../../test/factories';
import { runToCompletion } from '../../batchJob';
import { createTestSource } from '../../exports/test/readOutputs';
import { draftFilledExport } from '../draftFilledExport';

export const BARCODE = '012345678905';
export const DATASET = {
  entries: [createEntry({ code: BARCODE, quantity: 7 })],
  items: [
    createItem({ code: BARCODE, alternateCodes: ['OATS'] }),
    createItem({ code: 'RICE' }),
  ],
};
export const COUNTED_IN_FULL = { countedDepartments: [''] };
export const FIRST_TWO_COLUMNS = { codeColumn: '0', quantityColumn: '1' };
export const SQUARE_HEADER =
  'Item Name,SKU,GTIN,Current Quantity Main,New Quantity Main';

export function draftFile(content, selections = {}, dataset = {}) {
  const source = createTestSource({ ...DATASET, ...dataset });
  return runToCompletion(
    draftFilledExport(source, new Uint8Array(Buffer.from(content)), selections),
  );
}

export function fillBytes(...draftArguments) {
  return Buffer.concat(
    draftFile(...draftArguments).file.chunks.map(chunk => Buffer.from(chunk)),
  );
}

export function fillLines(lines, ...otherArguments) {
  return fillBytes(lines.join('\n'), ...otherArguments)
    .toString()
    .split('\n')
    .slice(0, -1);
}

export function getOpenQuestion(...draftArguments) {
  const { questions, file } = draftFile(...draftArguments);
  if (file) return null;
  const { name, options } = questions.at(-1);
  return [name, ...options.map(option => option.label)];
}
