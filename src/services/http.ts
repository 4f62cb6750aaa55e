import { create as createAxios } from 'axios';

import type { Timing } from '@/constants/timing';
import type { Files, Upload } from '@/device/files';
import { Stalled, withDeadline } from '@/lib/async';

import { Dropped, NoConnection, Refused } from './api-error';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  body?: object;
  /** Sent in place of a body. The timeout then counts only time without progress. */
  file?: Pick<Upload, 'path' | 'fileName' | 'contentType'>;
  headers?: Record<string, string>;
  timeout?: number;
  signal?: AbortSignal;
}

export interface Reply<T> {
  status: number;
  data: T;
  etag?: string;
}

/** Rejects with `NoConnection`, `Dropped`, `Stalled` or `Refused`. */
export type Api = <T>(call: Call) => Promise<Reply<T>>;

interface Options {
  baseUrl: string;
  files: Files;
  timing: Timing;
  onAnswer(): void;
  /** One failed call proves little, so this finds out whether the server can be reached at all. */
  checkConnection(): Promise<boolean>;
}

// On Android, requests would otherwise carry the web campus's cookies.
const axios = createAxios({ withCredentials: false, validateStatus: null });

export function isServerUp(baseUrl: string, timeout: number): Promise<boolean> {
  return withDeadline(timeout, undefined, signal =>
    axios.get(`${baseUrl}/health`, { signal })
  ).then(
    ({ status }) => status === 200,
    () => false
  );
}

export function createHttp({ baseUrl, files, timing, onAnswer, checkConnection }: Options): Api {
  async function transmit<T>(
    call: Call,
    signal: AbortSignal,
    onProgress: () => void
  ): Promise<Reply<T>> {
    const { method, body, file, headers = {} } = call;
    const url = baseUrl + call.path;
    if (file) {
      const { status, body: text } = await files.upload({
        ...file,
        url,
        headers,
        signal,
        onProgress,
      });
      return { status, data: text.startsWith('{') ? JSON.parse(text) : null };
    }
    const reply = await axios.request<T>({ method, url, data: body, headers, signal });
    return { status: reply.status, data: reply.data, etag: reply.headers.etag };
  }

  return async <T>(call: Call) => {
    const timeout =
      call.timeout ?? (call.method === 'GET' ? timing.readTimeout : timing.writeTimeout);
    // Our own timer, because Android reports its timeouts as a lost connection.
    const reply = await withDeadline(timeout, call.signal, (signal, extend) =>
      transmit<T>(call, signal, extend)
    ).catch(async error => {
      if (call.signal?.aborted) throw error;
      const isReachable = checkConnection();
      if (error instanceof Stalled) throw error;
      throw (await isReachable) ? new Dropped() : new NoConnection();
    });
    if (reply.status < 500) onAnswer();
    else void checkConnection();
    if (reply.status >= 400) throw new Refused(reply.status, reply.data ?? null);
    return reply;
  };
}
