import { z } from 'zod';

import { Count, StorableString } from './common';

export const Sha256 = z.string().regex(/^[0-9a-f]{64}$/, 'must be 64 lower-case hex digits');

export const FileRef = z.object({
  objectKey: StorableString.min(1).max(200),
  sizeBytes: Count,
  sha256: Sha256,
  fileName: z.string(),
  contentType: z.string(),
});
export type FileRef = z.infer<typeof FileRef>;

/** A FileRef sent back to the server, which trusts its own record for all but the key. */
export const FileRefInput = FileRef.pick({ objectKey: true });
export type FileRefInput = z.infer<typeof FileRefInput>;

export const SignedUrl = z.object({ url: z.string() });
export type SignedUrl = z.infer<typeof SignedUrl>;

export const StaffUpload = FileRef.extend({
  outsideImages: z.array(z.string()).describe("An HTML booklet's images that will not show"),
});
export type StaffUpload = z.infer<typeof StaffUpload>;
