import { englishLocalizer } from '../i18n/englishLocalizer';
import { decodeSchemaMessage } from '../i18n/schemaMessages';
import {
  LABEL_PATTERN_PRESETS,
  labelPatternListSchema,
  labelPatternSchema,
} from './labelPattern';

it.each(LABEL_PATTERN_PRESETS)('accepts the preset $pattern', ({ pattern }) => {
  expect(labelPatternSchema.parse(pattern)).toBe(pattern);
});

it('normalizes letter case and spaces', () => {
  expect(labelPatternSchema.parse(' 2 iiiii x pppp c ')).toBe('2IIIIIXPPPPC');
});

it.each([
  ['an unknown letter', '2IIIIIZPPPPC'],
  ['too few characters', '2IIPPC'],
  ['no literal prefix', 'IIIIIIXPPPPC'],
  ['no item', '2XXXXXXPPPPC'],
  ['no value', '2IIIIIXXXXXC'],
  ['a price and a weight', '2IIIIWWWPPPC'],
  ['a check digit in the middle', '2IIIIICPPPPC'],
])('rejects a pattern with %s', (_title, pattern) => {
  expect(labelPatternSchema.safeParse(pattern).success).toBe(false);
});

it('rejects two patterns that read the same label', () => {
  const { error } = labelPatternListSchema.safeParse([
    '20IIIIIXPPPPC',
    '2IIIIIIWWWWWC',
  ]);
  expect(englishLocalizer.formatText(decodeSchemaMessage(error))).toContain(
    'reads the same labels as 20IIIIIXPPPPC',
  );
});

it('rejects the EAN-13 form of a listed UPC-A pattern', () => {
  expect(
    labelPatternListSchema.safeParse(['2IIIIIXPPPPC', '02IIIIIXPPPPC']).success,
  ).toBe(false);
});

it('rejects the UPC-A form of a listed EAN-13 pattern', () => {
  expect(
    labelPatternListSchema.safeParse(['02IIIIIXPPPPC', '2IIIIIXPPPPC']).success,
  ).toBe(false);
});

it('accepts patterns that differ in prefix or length', () => {
  expect(
    labelPatternListSchema.safeParse([
      '2IIIIIXPPPPC',
      '22IIIIXPPPPPC',
      '28IIIIXWWWWWC',
    ]).success,
  ).toBe(true);
});
