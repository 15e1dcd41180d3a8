import { z } from 'zod';

import { isNumeric } from './digits';

/**
 * The layout of a scale label's barcode. A digit is literal, I is the item,
 * P the price in minor units, W the weight in thousandths, X is ignored and C is
 * the check digit.
 */
export const labelPatternSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toUpperCase())
  .regex(/^[\dIPWXC]*$/, 'Use only digits and the letters I, P, W, X and C')
  .regex(
    /^.{8,20}$/,
    'A pattern has one character for each digit of the barcode, 8 to 20 in all',
  )
  .regex(/^\d/, 'Start with the digits that every label starts with, such as 2')
  .regex(/I/, 'Mark the item number with I')
  .regex(
    /^[^PW]*(P{1,9}|W{1,9})[^PW]*$/,
    'Mark either the price with P or the weight with W, in one run of up to 9',
  )
  .regex(/^[^C]*C?$/, 'C can only be the last character');

export const LABEL_PATTERN_PRESETS: readonly {
  name: string;
  pattern: string;
}[] = [
  { name: 'United States and Canada, price', pattern: '2IIIIIXPPPPC' },
  { name: 'Denmark, price', pattern: '21IIIIPPPPPPC' },
  { name: 'Denmark, weight', pattern: '27IIIIIWWWWWC' },
  { name: 'Finland and Norway, weight', pattern: '23IIIIIIWWWWC' },
  { name: 'Germany, price', pattern: '22IIIIXPPPPPC' },
  { name: 'Germany, weight', pattern: '28IIIIXWWWWWC' },
  { name: 'Sweden, price', pattern: '20IIIIIIPPPPC' },
  { name: 'United Kingdom, price', pattern: '20IIIIIXPPPPC' },
];

/** True when one barcode could be a label of both patterns. */
function arePatternsOverlapping(first: string, second: string): boolean {
  const length = Math.max(first.length, second.length);
  const secondSymbols = second.padStart(length, '0');
  return [...first.padStart(length, '0')].every((symbol, index) => {
    const otherSymbol = secondSymbols.charAt(index);
    return (
      symbol === otherSymbol || !isNumeric(symbol) || !isNumeric(otherSymbol)
    );
  });
}

/** A list of patterns in which no barcode has two readings. */
export const labelPatternListSchema = z
  .array(labelPatternSchema)
  .superRefine((patterns, context) => {
    patterns.forEach((pattern, index) => {
      const earlierPattern = patterns
        .slice(0, index)
        .find(other => arePatternsOverlapping(other, pattern));
      if (earlierPattern) {
        context.addIssue(
          `${pattern} reads the same labels as ${earlierPattern}. Keep only one of them.`,
        );
      }
    });
  });
