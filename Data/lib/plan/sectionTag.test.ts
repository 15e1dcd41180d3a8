import { countLines, OATS } from '../../test/countLines';
import { formatSectionTag } from './sectionTag';

it.each([
  ['A2', 'S7'],
  ['2', '0205'],
  ['Back room', 'Rack 2-1L'],
  ['B&W', '1.5'],
])('moves a device to %s/%s when it is scanned', (area, section) => {
  const { entries } = countLines([formatSectionTag({ area, section }), OATS]);
  expect(entries).toMatchObject([{ area, section }]);
});
