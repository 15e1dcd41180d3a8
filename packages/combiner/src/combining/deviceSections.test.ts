import { createExport, createRecord, encodeJson } from '../../test/factories';
import { parseUpload } from '../uploads/parseUpload';
import { splitIntoSections } from './deviceSections';
import { splitIntoSegments } from './segments';

it('keeps every record of a section that the counter returned to, in order', () => {
  const records = ['S1', 'S1', 'S2', 'S1', 'S2', 'S2', 'S1'].map(
    (section, index) => createRecord(`C${index}`, index, { section }),
  );
  const upload = parseUpload(encodeJson(createExport('d1', 10, records)));
  const sections = splitIntoSections(upload, splitIntoSegments(upload));
  expect(
    sections.map(({ section, rows }) => [
      section,
      rows.map(({ code }) => code),
    ]),
  ).toEqual([
    ['S1', ['C0', 'C1', 'C3', 'C6']],
    ['S2', ['C2', 'C4', 'C5']],
  ]);
});
