export function createReference(overrides = {}) {
  return {
    area: 'A1',
    section: 'S1',
    referenceQuantity: null,
    referenceAmount: null,
    ...overrides,
  };
}
