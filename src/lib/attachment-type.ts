import { ATTACHMENT_TYPES, type AttachmentType } from '@fernleaf/contract';

const SIGNATURES: Record<AttachmentType, number[]> = {
  'application/pdf': [0x25, 0x50, 0x44, 0x46],
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
};

export const SIGNATURE_LENGTH = 8;

export function attachmentTypeOf(start: Uint8Array): AttachmentType | undefined {
  return ATTACHMENT_TYPES.find(type =>
    SIGNATURES[type].every((byte, index) => start[index] === byte)
  );
}
