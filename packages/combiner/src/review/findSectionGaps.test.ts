import { findSectionGaps } from './findSectionGaps';

it.each([
  ['finds one missing number', 'A/S1 A/S3', ['A/S2-S2']],
  ['finds a range in numeric order', 'A/S12 A/S8', ['A/S9-S11']],
  ['keeps the zero padding', 'A/0098 A/0101', ['A/0099-0100']],
  ['ignores letter case', 'A/S1 a/s2 A/S3', []],
  ['ignores a suffix after the number', 'A/S1 A/S2a A/S2b A/S3', []],
  ['finds no gap between two areas', 'A/S1 B/S3', []],
  ['finds no gap between two prefixes', 'A/S1 A/END3', []],
  ['uses the last of two numbers', 'A/1-1 A/1-3 A/3-1', ['A/1-2-1-2']],
  ['ignores names without a number', 'A/FRONT A/BACK', []],
])('%s', (_title, names, expectedGaps) => {
  const locations = names.split(' ').map(name => {
    const [area, section] = name.split('/');
    return { area, section };
  });
  expect(
    findSectionGaps(locations).map(
      gap => `${gap.area}/${gap.firstSection}-${gap.lastSection}`,
    ),
  ).toEqual(expectedGaps);
});
