import type { ScanFeedback } from '@app/services/ScanFeedback';

import attention from '../../../App/assets/tones/attention.wav';
import error from '../../../App/assets/tones/error.wav';
import location from '../../../App/assets/tones/location.wav';
import pairStart from '../../../App/assets/tones/pair_start.wav';
import success from '../../../App/assets/tones/success.wav';
import unknown from '../../../App/assets/tones/unknown.wav';

const TONE_URLS = { attention, error, location, pairStart, success, unknown };

/** Plays the app's own tones. A computer has no haptics. */
export const browserScanFeedback: ScanFeedback = {
  playFeedback: level => {
    if (level !== 'silentSuccess') void new Audio(TONE_URLS[level]).play();
  },
};
