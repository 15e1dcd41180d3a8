export interface WakeLock {
  /** Keeps the screen on until every returned release function is called. */
  acquireLock(): () => void;
}
