export default {
  title: 'Keypad help',
  intro: {
    title: 'Type the keys, then press Enter',
    message:
      "They work on Inventory, from a ten-key pad with Num Lock on or from the Scan button's keypad.",
  },
  quantities: {
    header: 'Quantities',
    footer:
      'Multiplication is done first. A short subtraction such as 24-3 works too, but a long one such as 500-120 is read as a code.',
    number: 'The quantity, when one is asked for or Previous item is on',
    expression: '12 rows of 8, and 3 more: 99',
    fraction: 'A weight or a part of a unit, if decimal quantities are on',
    add: 'Adds another entry of 5 for the last item',
  },
  corrections: {
    header: 'Corrections',
    footer:
      'After a refused code, an edit or a change of area or section, these keys are refused until the next item is counted.',
    setQuantity: "Changes the newest entry's quantity to 24",
    setPrice: "Gives the newest entry's unknown item this price",
    remove: 'Removes the newest entry',
    restore: 'Restores the entry just removed',
  },
  prices: {
    header: 'Counting by price',
    footer: 'Barcodes still count as items. Name the departments in Settings.',
    start: 'Starts counting by price in department 5',
    line: '24 units at this price. The quantity can be arithmetic',
    priceAlone: 'This price, and asks for the quantity',
    stop: 'Stops counting by price',
  },
  sections: {
    header: 'Sections',
    footer:
      'A shelf tag whose barcode reads like /A1/S1 goes to its section when you scan it.',
    next: 'Next section: S9 to S10, 0104 to 0105',
    goTo: 'Goes to area 2, section 205',
  },
  prompts: {
    header: 'Prompts',
    footer:
      '“Quantity or item?” appears when a number such as 4011 could be a quantity or a produce code.',
    cancel:
      'Cancels the open prompt, or the product just scanned in Shelf Check',
    answerQuantity: 'Answers “Quantity or item?” with quantity',
    answerItem: 'Answers “Quantity or item?” with item',
  },
} as const;
