import { englishLocalizer } from '../i18n/englishLocalizer';
import { appendLabelPattern } from './appendLabelPattern';

const { formatText } = englishLocalizer;

describe('appendLabelPattern', () => {
  it('appends the normalized pattern', () => {
    expect(appendLabelPattern(['2IIIIIXPPPPC'], '24 iiiii ppppp c')).toEqual({
      changes: { labelPatterns: ['2IIIIIXPPPPC', '24IIIIIPPPPPC'] },
    });
  });

  it('returns the first error of a malformed pattern', () => {
    expect(formatText(appendLabelPattern([], '2Z').error)).toMatch(
      /^Use only digits/,
    );
  });

  it('rejects a pattern that overlaps a saved one', () => {
    expect(
      formatText(appendLabelPattern(['20IIIIIIPPPPC'], '20IIIIIXPPPPC').error),
    ).toMatch(/reads the same labels as 20IIIIIIPPPPC/);
  });
});
