type FeedbackLevel =
  /** Saved. */
  | 'success'
  /** Saved, with the saved tone switched off. */
  | 'silentSuccess'
  /** Saved, but the code is not in the item master. */
  | 'unknown'
  /** Nothing is saved until the user enters something more. */
  | 'attention'
  /** Rejected. */
  | 'error'
  /** The current area or section changed. */
  | 'location'
  /** The first scan of a Shelf Check pair. */
  | 'pairStart';

export interface ScanFeedback {
  /** Triggers a haptic and, except for `silentSuccess`, plays the level's tone. */
  playFeedback(level: FeedbackLevel): void;
}
