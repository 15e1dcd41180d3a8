import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import { createExcerpt } from '../item-master/import/cleanCell';
import {
  findNamedField,
  normalizeColumnName,
} from '../item-master/import/columns/columnNames';
import type { PosOption, Questionnaire } from './posQuestions';
import type { PosTable } from './readPosTable';
import type { RecognizedLayout } from './recognizeLayout';

export interface StockColumns {
  hasHeader: boolean;
  codeIndexes: number[];
  quantityIndex: number;
  /** -1 when no column is named as a location, which can be a store or a shelf. */
  locationIndex: number;
  /** -1 when no column is named as a store. */
  storeIndex: number;
}

// These match the result of normalizeColumnName, without NAME_SUFFIX.
const STORE_NAME =
  /^(store|shop|outlet|branch|filiale?|sucursal|tienda|magasin|loja|店舗)$/;
const LOCATION_NAME =
  /^(location|warehouse|site|lager(ort)?|standort|almacen|ubicacion|entrepot|emplacement|armazem|倉庫)$/;
const NAME_SUFFIX = /(name|id|code|no|nr|number|名|コード)$/;

/**
 * Returns null while a question is open.
 * @throws InputError when no column can take a quantity.
 */
export function askColumns(
  table: PosTable,
  questionnaire: Questionnaire,
): StockColumns | null {
  return table.layout
    ? askRecognizedColumns(table.layout, questionnaire)
    : askUnknownColumns(table, questionnaire);
}

function askRecognizedColumns(
  { codeIndexes, quantityColumns, locationIndex }: RecognizedLayout,
  { addQuestion }: Questionnaire,
): StockColumns | null {
  const options = quantityColumns.map(({ location }) => ({
    value: location,
    label: location,
  }));
  const location =
    options.length > 1 ? addQuestion('location', options) : options[0]?.value;
  const column = quantityColumns.find(other => other.location === location);
  if (!column) return null;
  const quantityIndex = column.index;
  return {
    hasHeader: true,
    codeIndexes,
    quantityIndex,
    locationIndex,
    storeIndex: -1,
  };
}

function askUnknownColumns(
  table: PosTable,
  { addQuestion }: Questionnaire,
): StockColumns | null {
  const { cells } = table.header;
  const options = cells.map((_, index) =>
    createColumnOption(table, index, table.sampleRow?.cells[index]),
  );
  // A wrong choice must not overwrite the prices, the names or the other codes.
  const quantityOptions = options.filter(
    (_, index) => (findNamedField(cells[index]) ?? 'onHand') === 'onHand',
  );
  if (quantityOptions.length === 0) {
    throw new InputError(createMessage('posFile.errors.noTable'));
  }

  const codeColumn = addQuestion('codeColumn', options);
  if (codeColumn === null) return null;
  const quantityColumn = addQuestion(
    'quantityColumn',
    quantityOptions.filter(option => option.value !== codeColumn),
  );
  if (quantityColumn === null) return null;

  const codeIndex = Number(codeColumn);
  const quantityIndex = Number(quantityColumn);
  const findNamedColumn = (pattern: RegExp): number =>
    cells.findIndex(
      (name, index) =>
        index !== quantityIndex &&
        pattern.test(normalizeColumnName(name).replace(NAME_SUFFIX, '')),
    );
  return {
    hasHeader: isHeader(cells[codeIndex], cells[quantityIndex]),
    codeIndexes: [codeIndex],
    quantityIndex,
    locationIndex: findNamedColumn(LOCATION_NAME),
    storeIndex: findNamedColumn(STORE_NAME),
  };
}

export function createColumnOption(
  { header }: PosTable,
  index: number,
  sample: string | undefined,
): PosOption {
  return {
    value: String(index),
    label:
      header.cells[index]?.trim() ||
      createMessage('posFile.unnamedColumn', { number: index + 1 }),
    sample: createExcerpt(sample),
  };
}

/** Copying a first row of data as the header would import its old quantity. */
function isHeader(codeCell = '', quantityCell = ''): boolean {
  return (
    /^\P{N}*\p{L}/u.test(quantityCell) ||
    (findNamedField(codeCell) === 'code' && !/\d/.test(codeCell))
  );
}
