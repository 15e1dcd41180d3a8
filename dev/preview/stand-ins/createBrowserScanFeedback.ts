import type { ScanFeedback } from '@app/services/ScanFeedback';

import attentionToneUrl from '../../../App/assets/tones/attention.wav';
import errorToneUrl from '../../../App/assets/tones/error.wav';

/** Plays the app's own tones. A computer has no haptics, so success is silent. */
export function createBrowserScanFeedback(): ScanFeedback {
  const tones = {
    attention: new Audio(attentionToneUrl),
    error: new Audio(errorToneUrl),
  };
  return {
    playFeedback: level => {
      if (level === 'success') return;
      tones[level].currentTime = 0;
      void tones[level].play();
    },
  };
}
