import { Stalled } from '@/lib/async';
import type { ErrorReply } from '@fernleaf/contract';

export class NoConnection extends Error {}

/** This one call broke off, though the server can be reached. */
export class Dropped extends Error {}

/** The server, or a proxy in front of it, answered with an error. Only ours sends a `code`. */
export class Refused extends Error {
  readonly status: number;
  readonly code: string | undefined;

  constructor(status: number, body: Partial<ErrorReply> | null) {
    super(body?.message ?? `Status ${status}`);
    this.status = status;
    this.code = body?.code;
  }
}

export function isRefusal(error: unknown, status: number): error is Refused {
  return error instanceof Refused && error.status === status;
}

/** What went wrong, in as much detail as a student needs. */
export type Failure = 'offline' | 'timeout' | 'gone' | 'server';

export function failureOf(error: unknown): Failure {
  if (error instanceof NoConnection) return 'offline';
  if (error instanceof Stalled) return 'timeout';
  return (isRefusal(error, 403) || isRefusal(error, 404)) && error.code ? 'gone' : 'server';
}
