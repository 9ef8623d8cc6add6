/** Unix milliseconds; endMs is exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}
