import { createItem, createTestCatalog } from '../../test/factories';
import { isSameProduct } from './isSameProduct';

it.each([
  ['012345678905', '0012345678905'],
  ['04252614', '042100005264'],
  ['0100012345678905', '012345678905'],
  ['sku-a', 'SKU-A'],
])('matches %s and %s without a master', (firstCode, secondCode) => {
  expect(isSameProduct(createTestCatalog(), firstCode, secondCode)).toBe(true);
});

it('does not match two different unknown codes', () => {
  expect(
    isSameProduct(createTestCatalog(), '012345678905', '012345678912'),
  ).toBe(false);
});

it('does not ignore a check digit without a master', () => {
  expect(
    isSameProduct(createTestCatalog(), '012345678905', '01234567890'),
  ).toBe(false);
});

it('matches two codes that find the same master item', () => {
  const catalog = createTestCatalog([createItem({ code: '0001234567890' })], {
    omitsCheckDigits: true,
  });
  expect(isSameProduct(catalog, '012345678905', '01234567890')).toBe(true);
});

it('does not match the codes of two master items', () => {
  const catalog = createTestCatalog([
    createItem(),
    createItem({ code: '012345678912' }),
  ]);
  expect(isSameProduct(catalog, '012345678905', '012345678912')).toBe(false);
});
