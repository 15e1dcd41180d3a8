interface LayoutDefinition {
  systemName: string;
  /** In lower case. */
  requiredNames: string[];
  codePattern: RegExp;
  /** Group 1 is the location. */
  quantityPattern: RegExp;
  /** For a file with a row per location. */
  locationPattern?: RegExp;
  /** The column that says whether a row's stock is tracked, unless its quantity does. */
  trackingPattern?: RegExp;
  /** For a file in which only an item's first row has its name. */
  parentNamePattern?: RegExp;
  requiresIntegers?: boolean;
}

const SHOPIFY = {
  systemName: 'Shopify',
  requiredNames: ['handle', 'location'],
  codePattern: /^sku$/i,
  locationPattern: /^location$/i,
  trackingPattern: /^on hand \(current\)$/i,
  requiresIntegers: true,
};

// The first that fits applies.
const LAYOUTS: LayoutDefinition[] = [
  {
    systemName: 'Square',
    requiredNames: ['item name'],
    codePattern: /^(sku|gtin)$/i,
    quantityPattern: /^new quantity\b\s*(.*)$/i,
  },
  { ...SHOPIFY, quantityPattern: /^on hand \(new\)$/i },
  { ...SHOPIFY, quantityPattern: /^on hand$/i },
  // Loyverse translates its header. These are the English and Spanish names.
  {
    systemName: 'Loyverse',
    requiredNames: [],
    codePattern: /^(sku|barcode|ref|c[oó]digo de barras)$/i,
    quantityPattern: /^(?:in stock|en inventario) \[(.*)\]$/i,
    trackingPattern: /^(track stock|seguir el inventario)$/i,
    parentNamePattern: /^(name|nombre)$/i,
  },
];

/** An index is -1 when the file has no such column; see `LayoutDefinition`. */
export interface RecognizedLayout {
  systemName: string;
  codeIndexes: number[];
  /** Several when the file has a column per location. */
  quantityColumns: { index: number; location: string }[];
  locationIndex: number;
  trackingIndex: number;
  parentNameIndex: number;
  requiresIntegers: boolean;
}

/** Returns the layout of the POS whose export has the header `cells`, or null. */
export function recognizeLayout(cells: string[]): RecognizedLayout | null {
  const names = cells.map(cell => cell.trim());
  const lowerCaseNames = names.map(name => name.toLowerCase());

  function findColumns(pattern: RegExp): RecognizedLayout['quantityColumns'] {
    return names.flatMap((name, index) => {
      const match = pattern.exec(name);
      return match ? { index, location: match[1] ?? '' } : [];
    });
  }

  function findColumnIndex(pattern?: RegExp): number {
    return names.findIndex(name => pattern?.test(name));
  }

  const layout = LAYOUTS.find(
    ({ requiredNames, codePattern, quantityPattern }) =>
      requiredNames.every(name => lowerCaseNames.includes(name)) &&
      findColumnIndex(codePattern) >= 0 &&
      findColumnIndex(quantityPattern) >= 0,
  );
  if (!layout) return null;
  return {
    systemName: layout.systemName,
    codeIndexes: findColumns(layout.codePattern).map(({ index }) => index),
    quantityColumns: findColumns(layout.quantityPattern),
    locationIndex: findColumnIndex(layout.locationPattern),
    trackingIndex: findColumnIndex(layout.trackingPattern),
    parentNameIndex: findColumnIndex(layout.parentNamePattern),
    requiresIntegers: layout.requiresIntegers ?? false,
  };
}

/** Importing some of this file's rows overwrites whole products, variants included. */
export function isShopifyProductHeader(cells: string[]): boolean {
  return [/^(url )?handle$/i, /^(variant sku|inventory tracker)$/i].every(
    pattern => cells.some(cell => pattern.test(cell.trim())),
  );
}

/** This file has no on-hand column. Its quantities exclude goods that are sold but still on the shelf. */
export function isShopifyAvailableHeader(cells: string[]): boolean {
  const names = cells.map(cell => cell.trim().toLowerCase());
  return (
    ['handle', 'sku', 'hs code', 'coo'].every(name => names.includes(name)) &&
    recognizeLayout(cells) === null
  );
}
