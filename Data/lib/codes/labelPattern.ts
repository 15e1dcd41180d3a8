import { z } from 'zod';

import { createMessage, type Message } from '../i18n/message';
import { encodeSchemaMessage } from '../i18n/schemaMessages';
import { isNumeric } from './digits';

/**
 * The layout of a scale label's barcode. A digit is literal, I is the item,
 * P the price in minor units, W the weight in thousandths, X is ignored and C is
 * the check digit.
 */
export const labelPatternSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toUpperCase())
  .regex(
    /^[\dIPWXC]*$/,
    encodeSchemaMessage('settings.labelPatterns.errors.characters'),
  )
  .regex(
    /^.{8,20}$/,
    encodeSchemaMessage('settings.labelPatterns.errors.length'),
  )
  .regex(/^\d/, encodeSchemaMessage('settings.labelPatterns.errors.prefix'))
  .regex(/I/, encodeSchemaMessage('settings.labelPatterns.errors.item'))
  .regex(
    /^[^PW]*(P{1,9}|W{1,9})[^PW]*$/,
    encodeSchemaMessage('settings.labelPatterns.errors.value'),
  )
  .regex(
    /^[^C]*C?$/,
    encodeSchemaMessage('settings.labelPatterns.errors.checkDigit'),
  );

const PRESET_PATTERNS = [
  ['northAmericaPrice', '2IIIIIXPPPPC'],
  ['denmarkPrice', '21IIIIPPPPPPC'],
  ['denmarkWeight', '27IIIIIWWWWWC'],
  ['finlandNorwayWeight', '23IIIIIIWWWWC'],
  ['germanyPrice', '22IIIIXPPPPPC'],
  ['germanyWeight', '28IIIIXWWWWWC'],
  ['swedenPrice', '20IIIIIIPPPPC'],
  ['unitedKingdomPrice', '20IIIIIXPPPPC'],
] as const;

export const LABEL_PATTERN_PRESETS: readonly {
  name: Message;
  pattern: string;
}[] = PRESET_PATTERNS.map(([id, pattern]) => ({
  name: createMessage(`settings.labelPatterns.presets.${id}`),
  pattern,
}));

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
          encodeSchemaMessage('settings.labelPatterns.errors.overlap', {
            pattern,
            earlierPattern,
          }),
        );
      }
    });
  });
