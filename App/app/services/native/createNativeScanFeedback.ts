import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';

import type { ScanFeedback } from '../ScanFeedback';

const HAPTIC_TYPES = {
  success: 'impactHeavy',
  silentSuccess: 'impactHeavy',
  unknown: 'notificationSuccess',
  attention: 'notificationWarning',
  error: 'notificationError',
  location: 'impactMedium',
  pairStart: 'impactLight',
} as const;

// This overrides the ringer mode only. Android 13 and later still drop the
// haptic in Battery Saver, or when touch feedback is off.
const HAPTIC_OPTIONS = {
  enableVibrateFallback: true,
  ignoreAndroidSystemSettings: true,
};

// An Android resource name cannot contain an uppercase letter.
const TONE_FILE_NAMES = {
  success: 'success.wav',
  unknown: 'unknown.wav',
  attention: 'attention.wav',
  error: 'error.wav',
  location: 'location.wav',
  pairStart: 'pair_start.wav',
};

const SUCCESS_TONE_INTERVAL_MS = 100;
const MAX_QUEUED_SUCCESS_TONES = 5;

/**
 * Does not call `Sound.setCategory`: Android mixes on the media stream by
 * default, and AppDelegate.swift configures the iOS audio session.
 */
export function createNativeScanFeedback(): ScanFeedback {
  // Keyed by file name, so that an attention tone never cancels an error tone.
  const latestPlayers = new Map<string, Sound>();
  let queuedSuccessToneCount = 0;

  function restartTone(fileName: string): void {
    latestPlayers.get(fileName)?.release();
    // `release` has no effect on a player that is still loading.
    const player: Sound = startPlayer(
      fileName,
      () => player !== latestPlayers.get(fileName),
    );
    latestPlayers.set(fileName, player);
  }

  // One commit can confirm several scans, whose tones would overlap into one.
  // The limit keeps the tones from lagging behind a scanner's batch upload.
  function enqueueSuccessTone(): void {
    if (queuedSuccessToneCount === MAX_QUEUED_SUCCESS_TONES) return;
    queuedSuccessToneCount += 1;
    if (queuedSuccessToneCount === 1) playQueuedSuccessTone();
  }

  function playQueuedSuccessTone(): void {
    startPlayer(TONE_FILE_NAMES.success);
    setTimeout(() => {
      queuedSuccessToneCount -= 1;
      if (queuedSuccessToneCount > 0) playQueuedSuccessTone();
    }, SUCCESS_TONE_INTERVAL_MS);
  }

  return {
    playFeedback(level) {
      trigger(HAPTIC_TYPES[level], HAPTIC_OPTIONS);
      if (level === 'success') enqueueSuccessTone();
      else if (level !== 'silentSuccess') restartTone(TONE_FILE_NAMES[level]);
    },
  };
}

/**
 * Each tone gets a new player. A reused one ignores `play` while playing, and
 * on iOS replays by itself after a call or an audio route change.
 */
function startPlayer(fileName: string, isCancelled?: () => boolean): Sound {
  const player = new Sound(fileName, Sound.MAIN_BUNDLE, () => {
    if (isCancelled?.()) player.release();
    else player.play(() => player.release());
  });
  return player;
}
