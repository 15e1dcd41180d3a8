import type { Outcome } from '@shelftally/data/counting/transition';
import { TRIAL_NOTICE } from '@shelftally/data/licence/trialLimit';

import type { Notice } from '@app/features/notices/slice';

/** Merges the outcomes of one line into one notice, at their highest level. */
export function createCountingNotice(
  outcomes: Outcome[],
  hasPassedTrialLimit: boolean,
): Notice {
  const messages = new Set<string>(hasPassedTrialLimit ? [TRIAL_NOTICE] : []);
  let hasError = false;
  let needsAttention = hasPassedTrialLimit;
  for (const outcome of outcomes) {
    if (outcome.kind === 'rejectInput' || outcome.kind === 'rejectScan') {
      hasError = true;
      messages.add(outcome.reason);
    } else if (outcome.kind === 'showMessage') {
      messages.add(outcome.message);
    } else if (
      outcome.kind === 'requestAttention' ||
      (outcome.kind === 'addEntry' && outcome.item.unknown)
    ) {
      needsAttention = true;
    }
  }
  if (hasError) return { level: 'error', messages: [...messages] };
  return {
    level: needsAttention ? 'attention' : 'info',
    messages: [...messages],
  };
}
