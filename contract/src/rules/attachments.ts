import { ATTACHMENT_TYPES } from '../names';

export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

const SIGNATURES: Record<AttachmentType, RegExp> = {
  // Web portals often put a byte order mark or blank lines before a PDF, which viewers put up with.
  'application/pdf': /^(\xEF\xBB\xBF)?\s*%PDF-/,
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG\r\n/,
};

export const SIGNATURE_BYTES = 1_024;

/** Judges a file by its first `SIGNATURE_BYTES`. */
export function attachmentTypeOf(start: Uint8Array): AttachmentType | undefined {
  return ATTACHMENT_TYPES.find(type => SIGNATURES[type].test(String.fromCharCode(...start)));
}

export function isAttachmentType(contentType: string | undefined): contentType is AttachmentType {
  return ATTACHMENT_TYPES.some(allowed => allowed === contentType);
}
