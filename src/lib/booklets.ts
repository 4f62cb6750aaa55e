import { type Booklet, BOOKLET_FORMATS, type BookletFormat } from '@fernleaf/contract';

import { sumOf } from './collections';

/** One version of a booklet in one format. */
export interface BookletFile {
  courseId: string;
  bookletId: string;
  title: string;
  format: BookletFormat;
  version: number;
  sizeBytes: number;
  sha256: string;
}

export function keyOf({ bookletId, format }: Pick<BookletFile, 'bookletId' | 'format'>): string {
  return `${format}/${bookletId}`;
}

export function filesOf(courseId: string, { id, title, version, formats }: Booklet): BookletFile[] {
  return BOOKLET_FORMATS.flatMap(format => {
    const file = formats[format];
    return file
      ? {
          courseId,
          bookletId: id,
          title,
          format,
          version,
          sizeBytes: file.sizeBytes,
          sha256: file.sha256,
        }
      : [];
  });
}

export function totalBytes(files: BookletFile[]): number {
  return sumOf(files, file => file.sizeBytes);
}

/** The one in the preferred format, or else the first. */
export function preferring<T extends { format: BookletFormat }>(
  format: BookletFormat,
  choices: T[]
): T | undefined {
  return choices.find(choice => choice.format === format) ?? choices[0];
}
