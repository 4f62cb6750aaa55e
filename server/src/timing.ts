/** Milliseconds. Handed to the server so that no test has to wait them out. */
export const TIMING = {
  databaseTimeout: 30_000,
  socketAuthDeadline: 10_000,
  socketPingInterval: 30_000,
  listenCheckInterval: 5_000,
  listenRetryDelay: 500,
  jobPollInterval: 1_000,
  jobRescueInterval: 15_000,
  quickJobDeadline: 60_000,
  slowJobDeadline: 10 * 60_000,
  firstPushRetryDelay: 1_000,
  longestPushRetryDelay: 60_000,
  relayTimeout: 20_000,
  modelTimeout: 15_000,
  pendingTextWait: 5_000,
};

export type Timing = typeof TIMING;
