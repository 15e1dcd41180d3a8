export default {
  area: {
    changedFirst: 'The area changed first',
    exceedsAsc: 'Area {{name}} will not fit an ASC export',
    isItemCode: 'The area is now {{name}}, which is also the code of an item',
    mayBeProduct:
      'The area is now {{name}}. If that was a product, correct the area and scan it again.',
    productScanned: 'A product was scanned into Area',
    required: 'Area is required',
    tooLong: 'Area can have up to {{maxLength}} characters',
  },
  section: {
    changedFirst: 'The section changed first',
    exceedsAsc: 'Section {{name}} will not fit an ASC export',
    isItemCode:
      'The section is now {{name}}, which is also the code of an item',
    mayBeProduct:
      'The section is now {{name}}. If that was a product, correct the section and scan it again.',
    productScanned: 'A product was scanned into Section',
    required: 'Section is required',
    tooLong: 'Section can have up to {{maxLength}} characters',
  },
  countedByOther: '{{deviceName}} has already counted {{location}}',
  hasEntries: '{{location}} already has entries',
  invalidTag: 'To go to a section, key its area and section, as in /2/205',
  isNextSection:
    '{{code}} was taken as an item, but is also the name of the next section',
  noNextSection: 'Section {{name}} has no next number. Type the next section.',
  notInPlan: '{{location}} is not in the plan',
  notName: '{{text}} is not a name. Key it again.',
} as const;
