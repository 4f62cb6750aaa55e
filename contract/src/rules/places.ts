import type { BookletFormat, Passage, Place } from '../schemas';

export function placeOfPassage(
  format: BookletFormat,
  { page, href, anchor, cfi }: Omit<Passage, 'section' | 'text'>
): Place {
  switch (format) {
    case 'pdf':
      return { format, page: page ?? 1 };
    case 'html':
      return { format, anchor: anchor ?? '' };
    case 'epub':
      return { format, href: href ?? '', anchor, cfi };
  }
}
