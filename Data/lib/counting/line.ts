import { z } from 'zod';

export const lineSchema = z.object({
  text: z.string(),
  /**
   * The scanner and the ten-key pad are both `scan`. `manual` is the Scan
   * button's keypad, and `itemMaster` a code chosen in Item Master.
   */
  origin: z.enum(['scan', 'manual', 'quantityField', 'itemMaster']),
});

/** The text before one Enter. */
export interface Line extends z.infer<typeof lineSchema> {
  /** See `TimedText`. Undefined for a line that did not come from the scan field. */
  keyIntervals?: number[];
  /** The milliseconds from the scan field's focus event to the first key. */
  focusIntervalMs?: number;
}
