import { createItem, createTestCatalog } from '../../test/factories';
import { DEFAULT_SETTINGS } from '../schema';
import { diagnoseRead } from './diagnoseRead';

function diagnoseText(
  text,
  { settings = {}, items = [], hasEnterSuffix = true } = {},
) {
  return diagnoseRead(
    { text, hasEnterSuffix },
    { ...DEFAULT_SETTINGS, ...settings },
    createTestCatalog(items),
  );
}

describe('diagnoseRead', () => {
  it('returns the normalized code and its item', () => {
    const item = createItem({ code: '042100005264' });
    expect(
      diagnoseText(' 04252614', {
        settings: { expandUpcE: true },
        items: [item],
      }),
    ).toEqual({
      code: '042100005264',
      product: expect.objectContaining({ item }),
      fault: null,
    });
  });

  it.each([
    ['UPC-A', '012345678905'],
    ['UPC-E', '04252614'],
    ['EAN-8', '96385074'],
    ['EAN-13', '4006381333931'],
    ['produce code', '4011'],
    ['SKU', 'AB-1234'],
    ['Japanese QR payload', '有機栽培の緑茶です'],
    ['GS1 element string with an AIM identifier', ']C10100012345678905'],
  ])('finds no fault in a valid %s', (_kind, text) => {
    expect(diagnoseText(text).fault).toBeNull();
  });

  it.each([
    ['keyboardLayout', `à&é"'(-è_çà(`],
    ['keyboardLayout', `à&é"'(§è!çà(`],
    ['keyboardLayout', 'é+ěščřžýáíéř'],
    ['keyboardLayout', 'ö123456789ö5'],
    ['keyboardLayout', ')!@#$%^&*()%'],
    ['numLock', ''],
    ['symbologyPrefix', ']E00012345678905'],
    ['symbologyPrefix', 'A012345678905'],
    ['checkDigit', '012345678906'],
    ['checkDigit', '04252615'],
    ['length', 'X'.repeat(21)],
  ])('reports %s for %s', (expectedFault, text) => {
    expect(diagnoseText(text).fault).toBe(expectedFault);
  });

  it('reports a missing Enter before any other fault', () => {
    expect(diagnoseText('012345678906', { hasEnterSuffix: false }).fault).toBe(
      'missingEnter',
    );
  });

  it('reports a master code that arrived without its check digit', () => {
    expect(diagnoseText('01234567890', { items: [createItem()] }).fault).toBe(
      'checkDigit',
    );
  });

  it('accepts an invalid check digit in a master code', () => {
    const items = [createItem({ code: '012345678906' })];
    expect(diagnoseText('012345678906', { items }).fault).toBeNull();
  });

  it('applies the length limits to a master code', () => {
    const options = { items: [createItem()], settings: { minLen: 13 } };
    expect(diagnoseText('012345678905', options).fault).toBe('length');
  });
});
