import type {
  FileRef,
  MailFolder,
  MailMessage,
  MessagePage,
  NewMessage,
  NewThread,
  ReadReceipt,
  SignedUrl,
  ThreadPage,
} from '@fernleaf/contract';

import type { Change } from './change';
import type { Api, Call } from './http';
import { path, type Resource } from './resource';

export const folders: Record<MailFolder, Resource<ThreadPage>> = {
  inbox: { path: '/threads?folder=inbox' },
  sent: { path: '/threads?folder=sent' },
};

export function messagesOf(threadId: string): Resource<MessagePage> {
  return { path: path`/threads/${threadId}/messages`, expendable: true };
}

export async function postThread(api: Api, thread: NewThread): Promise<void> {
  await api({ method: 'POST', path: '/threads', body: thread });
}

export async function postMessage(api: Api, threadId: string, message: NewMessage): Promise<void> {
  await api({ method: 'POST', path: messagesOf(threadId).path, body: message });
}

/** The name goes in the URL because the phone would send the one that the copy has on disk. */
export async function uploadAttachment(
  api: Api,
  file: NonNullable<Call['file']>
): Promise<FileRef> {
  return (
    await api<FileRef>({ method: 'POST', path: path`/attachments?fileName=${file.fileName}`, file })
  ).data;
}

export async function fetchAttachmentUrl(
  api: Api,
  { threadId, id }: Pick<MailMessage, 'threadId' | 'id'>
): Promise<string> {
  return (
    await api<SignedUrl>({
      method: 'GET',
      path: path`/threads/${threadId}/messages/${id}/attachment`,
    })
  ).data.url;
}

export function readReceipt(threadId: string, lastMessageId: string): Change<ReadReceipt> {
  return {
    key: path`read/${threadId}/${lastMessageId}`,
    method: 'POST',
    path: path`/threads/${threadId}/read`,
    body: { lastMessageId },
    affects: [folders.inbox, folders.sent, messagesOf(threadId)],
  };
}
