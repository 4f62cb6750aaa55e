/** Milliseconds. Handed to the root so that no test has to wait them out. */
export const TIMING = {
  readTimeout: 20_000,
  writeTimeout: 10_000,
  assistantTimeout: 30_000,
  bookletTextTimeout: 120_000,
  downloadStall: 30_000,
  bookletOpenTimeout: 30_000,
  /** Between attempts to send mail, and before other background work is tried again. */
  retryDelay: 5_000,
  /** Lets a run of page turns go out as one change. */
  changeDelay: 1_000,
  /** What was fetched ahead this recently is not asked for again. */
  fetchAheadInterval: 60_000,
  pollInterval: 5_000,
  heartbeatInterval: 15_000,
  firstReconnectDelay: 1_000,
  longestReconnectDelay: 30_000,
  toastDuration: 4_000,
};

export type Timing = typeof TIMING;
