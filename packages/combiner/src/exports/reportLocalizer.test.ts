import { strFromU8, unzipSync } from 'fflate';

import {
  addPseudoLanguage,
  translateToPseudo,
} from '@shelftally/data/test/pseudoLanguage';

import { startCountedVisit } from '../../test/testVisit';

addPseudoLanguage();

it("writes the report in the page's language and region", async () => {
  const { requestApi } = await startCountedVisit();
  const html = await (
    await requestApi('report?language=el&locale=de-DE')
  ).text();
  expect(html).toContain('<html lang="el">');
  expect(html).toContain('10.067,50');
});

it("writes the workbook in the visit's own language, whatever the page's", async () => {
  const { putChange, requestApi } = await startCountedVisit();
  await putChange('report-settings', { language: 'el' });
  const response = await requestApi('exports/workbook?language=en');
  const parts = unzipSync(new Uint8Array(await response.arrayBuffer()));
  expect(strFromU8(parts['xl/workbook.xml'])).toContain(
    translateToPseudo('Summary'),
  );
});

it('rejects a malformed locale', async () => {
  const { requestApi } = await startCountedVisit();
  expect((await requestApi('report?locale=de_DE')).status).toBe(400);
});
