import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

import workerpool, { type Pool } from 'workerpool';

import { ParserLimitError, type ProcessLimits } from './limits';
import type { ParserTasks } from './parser-process';

export interface ProcessPool {
  run<Task extends keyof ParserTasks>(
    task: Task,
    ...args: Parameters<ParserTasks[Task]>
  ): Promise<Awaited<ReturnType<ParserTasks[Task]>>>;
  close(): Promise<void>;
}

const MAX_PROCESSES = 2;
const IDLE_MS = 30_000;

// The entry lies beside this module: as TypeScript in the source tree, as JavaScript in the build.
const EXTENSION = extname(fileURLToPath(import.meta.url));
const ENTRY = fileURLToPath(new URL(`parser-process${EXTENSION}`, import.meta.url));
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/** Processes start with the first task, and end when idle to give their memory back. */
export function createProcessPool({ seconds, memoryMb }: ProcessLimits): ProcessPool {
  let pool: Pool | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let running = 0;
  let closed = false;

  async function stop(): Promise<void> {
    const stopping = pool;
    pool = undefined;
    await stopping?.terminate(true);
  }

  function explain(error: unknown): unknown {
    if (closed) return new Error('The booklet parser was closed.', { cause: error });
    if (error instanceof workerpool.Promise.TimeoutError) {
      return new ParserLimitError(`The file takes more than ${seconds} seconds to read.`);
    }
    if (wasKilledForMemory(error)) {
      return new ParserLimitError(`The file takes more than ${memoryMb} MB of memory to read.`);
    }
    if (error instanceof Error && error.message.includes('call stack size')) {
      return new ParserLimitError("The file's elements are nested too deeply to read.");
    }
    return error;
  }

  return {
    async run(task, ...args) {
      if (closed) throw explain(undefined);
      clearTimeout(idleTimer);
      pool ??= startPool(memoryMb);
      running += 1;
      try {
        return await pool.exec(task, args).timeout(seconds * 1_000);
      } catch (error) {
        throw explain(error);
      } finally {
        running -= 1;
        if (running === 0) idleTimer = setTimeout(stop, IDLE_MS).unref();
      }
    },

    async close() {
      closed = true;
      await stop();
    },
  };
}

function startPool(memoryMb: number): Pool {
  return workerpool.pool(ENTRY, {
    workerType: 'process',
    maxWorkers: MAX_PROCESSES,
    forkArgs: [String(memoryMb)],
    // A process that opens other people's files gets none of the server's secrets.
    forkOpts: { env: {}, execArgv: [...LOADER, `--max-old-space-size=${memoryMb}`] },
  });
}

/** The watchdog kills and V8 aborts. Any other end of a process is not the file's fault. */
function wasKilledForMemory(error: unknown): boolean {
  return error instanceof workerpool.TerminateError && /SIGKILL|SIGABRT/.test(error.message);
}
