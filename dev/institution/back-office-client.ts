import type { ErrorReply, StaffUpload } from '@fernleaf/contract';

import { DEV_KEYS } from '../keys';

/** The server's `/back-office` routes, called as the institution's own system would call them. */
export interface BackOffice {
  get<Reply>(path: string): Promise<Reply>;
  put<Reply>(path: string, body: object): Promise<Reply>;
  delete(path: string): Promise<void>;
  upload(fileName: string, content: Uint8Array | string): Promise<StaffUpload>;
}

export function createBackOffice(serverUrl: string): BackOffice {
  async function call<Reply>(
    method: string,
    path: string,
    body?: string | FormData
  ): Promise<Reply> {
    const response = await fetch(`${serverUrl}/back-office${path}`, {
      method,
      body,
      headers: {
        authorization: `Bearer ${DEV_KEYS.BACK_OFFICE_KEY}`,
        ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      },
    });
    const reply = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new Error(`${response.status} ${(reply as ErrorReply).message}`);
    return reply as Reply;
  }

  return {
    get: path => call('GET', path),
    put: (path, body) => call('PUT', path, JSON.stringify(body)),
    delete: path => call('DELETE', path),
    upload(fileName, content) {
      const form = new FormData();
      form.append('file', new Blob([Buffer.from(content)]), fileName);
      return call('POST', '/files', form);
    },
  };
}
