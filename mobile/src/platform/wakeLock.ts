export interface WakeLock {
  /** Keeps the screen on until every holder has called its returned release function. */
  acquire(): () => void;
}
