import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import {
  addPseudoLanguage,
  findUntranslatedTexts,
  PSEUDO_LANGUAGE,
  translateToPseudo,
} from '../../test/pseudoLanguage';
import { exportReportPages, exportSheets } from '../exports/test/readOutputs';
import { reportSettingsSchema } from '../reports/reportSettings';
import { loadLanguage } from './languages';
import { createLocalizer } from './localizer';

addPseudoLanguage();

const ITEM = createItem({
  description: 'Βρώμη',
  department: 'Τρόφιμα',
  unitCost: 10_000,
  onHandQuantity: 5,
});
const SOURCE = {
  pages: [[ITEM.code, '4011', 'D5@2.49'].map(code => createEntry({ code }))],
  catalog: createTestCatalog([ITEM]),
  countedDepartments: [],
  omittedEntryCount: 1,
  settings: reportSettingsSchema.parse({ listBasis: 'cost' }),
};

function listReportTexts(localizer) {
  return exportReportPages(SOURCE, {}, localizer).flatMap(({ texts }) => texts);
}

function listWorkbookTexts(localizer) {
  const sheets = exportSheets(SOURCE, localizer);
  const cells = Object.values(sheets).flat().map(Object.entries).flat(2);
  return [
    ...Object.keys(sheets),
    ...cells.filter(cell => typeof cell === 'string'),
  ];
}

it.each([
  ['report', listReportTexts],
  ['workbook', listWorkbookTexts],
])(
  'writes no English in the %s of a pseudo-language',
  async (_name, listTexts) => {
    const localizer = createLocalizer(await loadLanguage(PSEUDO_LANGUAGE));
    const texts = listTexts(localizer);
    expect(texts).toContain(translateToPseudo('Department'));
    expect(findUntranslatedTexts(texts, /&\w+;/g)).toEqual([]);
  },
);
