import { z } from 'zod';

import { getNameKey } from './sectionKey';

/** Consecutively numbered sections of one area, or a single section. */
export const sectionRangeSchema = z.object({
  area: z.string(),
  firstSection: z.string(),
  lastSection: z.string(),
});
export type SectionRange = z.infer<typeof sectionRangeSchema>;

/** A section name, split around its last number. */
export interface NumberedName {
  prefix: string;
  number: number;
  digitCount: number;
  suffix: string;
}

const LAST_NUMBER = /^(.*\D)?(\d{1,15})(\D*)$/;

export function parseNumberedName(name: string): NumberedName | null {
  const [, prefix = '', digits, suffix = ''] = LAST_NUMBER.exec(name) ?? [];
  return digits
    ? { prefix, number: Number(digits), digitCount: digits.length, suffix }
    : null;
}

export function formatNumberedName({
  prefix,
  number,
  digitCount,
  suffix,
}: NumberedName): string {
  return prefix + String(number).padStart(digitCount, '0') + suffix;
}

/** Returns 0 unless the two names differ only in an ascending number, or not at all. */
export function countRangeSections({
  firstSection,
  lastSection,
}: SectionRange): number {
  if (getNameKey(firstSection) === getNameKey(lastSection)) return 1;
  const first = parseNumberedName(firstSection);
  const last = parseNumberedName(lastSection);
  if (!first || !last || last.number < first.number) return 0;
  const expectedName = formatNumberedName({ ...first, number: last.number });
  return getNameKey(expectedName) === getNameKey(lastSection)
    ? last.number - first.number + 1
    : 0;
}

/** Returns the names in `range`, each with the prefix and padding of the first. */
export function listRangeSections(range: SectionRange): string[] {
  const first = parseNumberedName(range.firstSection);
  return Array.from({ length: countRangeSections(range) }, (_, index) =>
    first
      ? formatNumberedName({ ...first, number: first.number + index })
      : range.firstSection,
  );
}
