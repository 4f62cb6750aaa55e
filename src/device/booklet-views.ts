import type { ComponentType, Ref } from 'react';

import type { BookletFormat, Place } from '@fernleaf/contract';

export interface ContentsEntry {
  title: string;
  /** 0 for a chapter, 1 for a section within it, and so on. */
  depth: number;
  place: Place;
}

export interface OpenedBooklet {
  contents: ContentsEntry[];
  /** Only a PDF has fixed pages. */
  pageCount: number | null;
}

export interface Whereabouts {
  place: Place;
  /** From 0 at the start of the booklet to 1 at its end. */
  progress: number;
  /** The heading that the place stands under, if there is one. */
  section: string | null;
}

/** How EPUB and HTML text is set. A PDF takes only the page colour, for its surround. */
export interface PageStyle {
  textScale: number;
  pageColor: string;
  textColor: string;
  linkColor: string;
}

export type OpenFailure = 'broken' | 'password';

export interface BookletViewHandle {
  goTo(place: Place): void;
}

export interface BookletViewProps {
  ref: Ref<BookletViewHandle>;
  uri: string;
  /** Read once, when the view mounts. */
  initialPlace: Place | null;
  pageStyle: PageStyle;
  /** The booklet is on screen, at `initialPlace`. */
  onOpen(booklet: OpenedBooklet): void;
  /** Called once after `onOpen`, then whenever the place changes. */
  onMove(whereabouts: Whereabouts): void;
  /** The student tapped a link that leaves the booklet. */
  onLink(url: string): void;
  onFail(failure: OpenFailure): void;
}

export type BookletViews = Record<BookletFormat, ComponentType<BookletViewProps>>;
