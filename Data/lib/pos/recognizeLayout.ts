interface LayoutDefinition {
  systemName: string;
  /** The first that any column matches applies. Group 1 is the location. */
  quantityPatterns: RegExp[];
  codePattern: RegExp;
  requiredNames: string[];
}

const LAYOUTS: LayoutDefinition[] = [
  {
    systemName: 'Square',
    quantityPatterns: [/^new quantity\b\s*(.*)$/i],
    codePattern: /^(sku|gtin)$/i,
    requiredNames: ['item name'],
  },
  {
    systemName: 'Shopify',
    quantityPatterns: [/^on hand \(new\)$/i, /^on hand$/i],
    codePattern: /^sku$/i,
    requiredNames: ['handle', 'location'],
  },
  {
    systemName: 'Loyverse',
    quantityPatterns: [/^in stock \[(.*)\]$/i],
    codePattern: /^(sku|barcode)$/i,
    requiredNames: [],
  },
];

export interface RecognizedLayout {
  systemName: string;
  codeIndexes: number[];
  /** One per location, except for Shopify, which has a row per location. */
  quantityColumns: { index: number; location: string }[];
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

  for (const layout of LAYOUTS) {
    const codeIndexes = findColumns(layout.codePattern).map(
      ({ index }) => index,
    );
    const quantityColumns = layout.quantityPatterns
      .map(findColumns)
      .find(columns => columns.length > 0);
    if (
      quantityColumns &&
      codeIndexes.length > 0 &&
      layout.requiredNames.every(name => lowerCaseNames.includes(name))
    ) {
      return { systemName: layout.systemName, codeIndexes, quantityColumns };
    }
  }
  return null;
}
