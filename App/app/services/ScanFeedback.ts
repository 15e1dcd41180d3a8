type FeedbackLevel = 'success' | 'attention' | 'error';

export interface ScanFeedback {
  /** `success` is a short haptic; the other levels also play their tone. */
  playFeedback(level: FeedbackLevel): void;
}
