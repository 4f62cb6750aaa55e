import { z } from 'zod';

import { BOOKLET_FORMATS } from '../names';

import { Count, Id, Title } from './common';
import { FileRef, FileRefInput, Sha256, SignedUrl } from './files';

export const BookletFormat = z.enum(BOOKLET_FORMATS);
export type BookletFormat = z.infer<typeof BookletFormat>;

export const BookletFormatParams = z.object({ id: Id, format: BookletFormat });

export const BookletInput = z.object({
  moduleId: Id,
  title: Title,
  formats: z
    .partialRecord(BookletFormat, FileRefInput.nullable())
    .refine(formats => Object.values(formats).some(Boolean), 'must hold pdf, epub or html'),
});
export type BookletInput = z.infer<typeof BookletInput>;

export const Booklet = z.object({
  id: Id,
  moduleId: Id,
  title: Title,
  version: Count,
  formats: z.partialRecord(BookletFormat, FileRef),
});
export type Booklet = z.infer<typeof Booklet>;

export const BookletDownload = SignedUrl.extend({
  sizeBytes: Count,
  sha256: Sha256,
  version: Count,
});
export type BookletDownload = z.infer<typeof BookletDownload>;

export const TextStatus = z.enum(['pending', 'ready', 'no-text', 'encrypted', 'unreadable']);
export type TextStatus = z.infer<typeof TextStatus>;

/** `page` is set in a PDF, `anchor` in HTML; an EPUB has `href` with an `anchor` or a `cfi`. */
export const Passage = z.object({
  section: z.string(),
  text: z.string(),
  page: z.int().nullable(),
  href: z.string().nullable(),
  anchor: z.string().nullable(),
  cfi: z.string().nullable(),
});
export type Passage = z.infer<typeof Passage>;

export const BookletText = z.object({
  status: TextStatus,
  sha256: Sha256.describe('Of the file that the text was taken from'),
  items: z.array(Passage),
});
export type BookletText = z.infer<typeof BookletText>;

export const PublishedBooklet = Booklet.extend({
  textStatus: z.partialRecord(BookletFormat, TextStatus),
});
export type PublishedBooklet = z.infer<typeof PublishedBooklet>;
