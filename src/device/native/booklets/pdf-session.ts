import type { BookletViewHandle, ContentsEntry } from '@/device/booklet-views';
import type { Place } from '@fernleaf/contract';

import type { BookletListener } from './booklet-listener';

export interface OutlineItem {
  title: string | null;
  /** Counted from 0. iOS sends a string, and a huge number for an item that leads nowhere. */
  pageIdx: number | string;
  children?: OutlineItem[];
}

export interface PdfSession extends BookletViewHandle {
  loaded(pageCount: number, outline: OutlineItem[]): void;
  turnedTo(page: number): void;
}

interface PdfEntry extends ContentsEntry {
  place: Extract<Place, { format: 'pdf' }>;
}

function flattenOutline(outline: OutlineItem[], depth = 0): PdfEntry[] {
  return outline.flatMap(({ title, pageIdx, children = [] }): PdfEntry[] => [
    { title: title?.trim() ?? '', depth, place: { format: 'pdf', page: Number(pageIdx) + 1 } },
    ...flattenOutline(children, depth + 1),
  ]);
}

/** Keeps the place in a PDF, for a viewer that loads at page 1 and may load more than once. */
export function createPdfSession(
  initialPlace: Place | null,
  showPage: (page: number) => void,
  listener: BookletListener
): PdfSession {
  let page = initialPlace?.format === 'pdf' ? initialPlace.page : 1;
  let pageCount = 0;
  let contents: PdfEntry[] = [];
  let isRestoring = false;

  function report(): void {
    listener.onMove({
      place: { format: 'pdf', page },
      progress: pageCount > 1 ? (page - 1) / (pageCount - 1) : 1,
      section: contents.findLast(entry => entry.place.page <= page)?.title ?? null,
    });
  }

  function moveTo(next: number): void {
    if (next === page) return;
    page = next;
    report();
  }

  return {
    loaded(count, outline) {
      if (count < 1) return listener.onFail('broken');
      const isFirstLoad = pageCount === 0;
      pageCount = count;
      if (page > pageCount) page = 1;
      isRestoring = page > 1;
      if (isRestoring) showPage(page);
      if (!isFirstLoad) return;

      contents = flattenOutline(outline).filter(
        ({ title, place }) => title !== '' && place.page >= 1 && place.page <= pageCount
      );
      listener.onOpen({ contents, pageCount });
      report();
    },

    turnedTo(shown) {
      if (shown > pageCount || (isRestoring && shown === 1)) return;
      isRestoring = false;
      moveTo(shown);
    },

    goTo(place) {
      if (place.format !== 'pdf') return;
      if (pageCount === 0) {
        page = place.page;
        return;
      }
      moveTo(place.page > pageCount ? 1 : place.page);
      showPage(page);
    },
  };
}
