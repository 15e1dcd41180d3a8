import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';

import type { ScanFeedback } from '../ScanFeedback';

const HAPTIC_TYPES = {
  success: 'impactHeavy',
  attention: 'notificationWarning',
  error: 'notificationError',
} as const;

// The haptic is the only confirmation of a saved scan, so it must not depend on
// Android's ringer mode or touch-feedback setting.
const HAPTIC_OPTIONS = {
  enableVibrateFallback: true,
  ignoreAndroidSystemSettings: true,
};

/**
 * Does not call `Sound.setCategory`: Android mixes on the media stream by
 * default, and AppDelegate.swift configures the iOS audio session.
 */
export function createNativeScanFeedback(): ScanFeedback {
  // Keyed by file name, so that an attention tone never cancels an error tone.
  const latestPlayers = new Map<string, Sound>();

  // Each call creates a player. A reused one ignores `play` while playing,
  // and on iOS replays by itself after a call or an audio route change.
  function playTone(fileName: string): void {
    latestPlayers.get(fileName)?.release();
    const player = new Sound(fileName, Sound.MAIN_BUNDLE, () => {
      // `release` has no effect on a player that is still loading.
      if (player === latestPlayers.get(fileName)) {
        player.play(() => player.release());
      } else {
        player.release();
      }
    });
    latestPlayers.set(fileName, player);
  }

  return {
    playFeedback(level) {
      trigger(HAPTIC_TYPES[level], HAPTIC_OPTIONS);
      if (level !== 'success') playTone(`${level}.wav`);
    },
  };
}
