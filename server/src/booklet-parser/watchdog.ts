import { Worker } from 'node:worker_threads';

const WATCH = `
  const { maxBytes, parentId } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes || process.ppid !== parentId) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, 50);
`;

/**
 * Kills this process when it grows too large or the server is gone. V8's own limit does not count
 * buffers, and a busy parser lets no timer run, so the watch has a thread of its own.
 */
export function startWatchdog(maxBytes: number): void {
  const workerData = { maxBytes, parentId: process.ppid };
  new Worker(WATCH, { eval: true, execArgv: [], workerData }).unref();
}
