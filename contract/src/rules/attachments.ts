import { ATTACHMENT_TYPES } from '../names';

export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export function isAttachmentType(contentType: string | undefined): contentType is AttachmentType {
  return ATTACHMENT_TYPES.some(allowed => allowed === contentType);
}
