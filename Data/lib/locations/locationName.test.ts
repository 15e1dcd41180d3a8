import { englishLocalizer } from '../i18n/englishLocalizer';
import {
  getAscWarning,
  resolveLocation,
  validateLocationName,
} from './locationName';

describe('validateLocationName', () => {
  it.each([
    ['of 30 characters', 'A'.repeat(30)],
    ['that ends in 7 digits', 'S1234567'],
  ])('accepts a name %s', (_title, name) => {
    expect(validateLocationName('section', name)).toBeNull();
  });

  it('rejects a blank name', () => {
    expect(englishLocalizer.formatText(validateLocationName('area', ' '))).toBe(
      'Area is required',
    );
  });
});

describe('getAscWarning', () => {
  it('returns null for a name of exactly 6 characters', () => {
    expect(getAscWarning('area', 'COOLER')).toBeNull();
  });
});

describe('resolveLocation', () => {
  it('does not take the letter case of a section in another area', () => {
    const location = { area: 'Front', section: 'top' };
    expect(
      resolveLocation([[{ area: 'Back', section: 'Top' }]], location),
    ).toEqual(location);
  });
});
