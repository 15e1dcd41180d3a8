import type { Localizer } from '@shelftally/data/i18n/localizer';
import type { ReadFault } from '@shelftally/data/scanner-test/diagnoseRead';
import type { Settings } from '@shelftally/data/schema';

export function describeReadFault(
  fault: ReadFault,
  { minLen, maxLen }: Settings,
  { t }: Localizer,
): { title: string; advice: string } {
  return {
    title: t(`scannerTest.faults.${fault}`),
    advice: t(`scannerTest.advice.${fault}`, { minLen, maxLen }),
  };
}
