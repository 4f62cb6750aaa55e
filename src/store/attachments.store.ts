import type { PickedFile } from '@/device/pickers';
import { fetchAttachmentUrl } from '@/services/mail.service';
import { downloadChecked, removeAllBut } from '@/services/transfer.service';
import {
  type AttachmentType,
  attachmentTypeOf,
  type FileRef,
  type MailMessage,
  MAX_ATTACHMENT_BYTES,
  SIGNATURE_BYTES,
} from '@fernleaf/contract';

import type { StudentCore } from './student-core';

/** The app's own copy of a file that the student has attached. */
export interface LocalAttachment {
  path: string;
  fileName: string;
  contentType: AttachmentType;
  sizeBytes: number;
}

export interface AttachmentProblem {
  problem: 'too-large' | 'wrong-type';
  sizeBytes: number;
}

export interface Attachments {
  adopt(picked: PickedFile): Promise<LocalAttachment | AttachmentProblem>;
  open(
    message: Pick<MailMessage, 'threadId' | 'id'>,
    attachment: LocalAttachment | FileRef
  ): Promise<void>;
  /** Removes the outgoing files but for those of the given mail. */
  keepOnly(mail: { attachment: LocalAttachment | null }[]): Promise<void>;
  erase(): Promise<void>;
}

export function createAttachments({
  api,
  device,
  folder,
  signal,
  timing,
}: StudentCore): Attachments {
  const { files, system } = device;
  const outgoing = `${folder}/outgoing`;
  const received = `${folder}/received`;

  // Other apps go by the extension, which the name that a file came with may lack.
  function pathFor(where: string, name: string, contentType: string): string {
    return `${where}/${name}.${contentType.split('/')[1]}`;
  }

  async function fetchReceived(
    message: Pick<MailMessage, 'threadId' | 'id'>,
    file: FileRef
  ): Promise<string> {
    const path = pathFor(received, file.sha256.slice(0, 16), file.contentType);
    if ((await files.sizeOf(path)) === file.sizeBytes) return path;
    const url = await fetchAttachmentUrl(api, message);
    await downloadChecked(files, {
      ...file,
      url,
      path,
      signal,
      stallTimeout: timing.downloadStall,
    });
    return path;
  }

  return {
    async adopt({ uri, name }) {
      const { sizeBytes, start } = await files.inspect(uri, SIGNATURE_BYTES);
      if (sizeBytes > MAX_ATTACHMENT_BYTES) return { problem: 'too-large', sizeBytes };
      const contentType = attachmentTypeOf(start);
      if (!contentType) return { problem: 'wrong-type', sizeBytes };

      const path = pathFor(outgoing, system.randomId(), contentType);
      await files.moveIn(uri, path);
      return { path, fileName: name, contentType, sizeBytes };
    },

    async open(message, attachment) {
      const path =
        'path' in attachment ? attachment.path : await fetchReceived(message, attachment);
      await files.openElsewhere(path, attachment.contentType);
    },

    erase: () => files.remove(outgoing).then(() => files.remove(received)),

    keepOnly: mail =>
      removeAllBut(
        files,
        outgoing,
        mail.flatMap(({ attachment }) => attachment?.path ?? [])
      ),
  };
}
