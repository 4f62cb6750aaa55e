import type { BookletViews } from '@/device/booklet-views';

import { EpubFrame, HtmlFrame } from './PageFrame';
import { PdfFrame } from './PdfFrame';

export const previewBookletViews: BookletViews = {
  pdf: PdfFrame,
  epub: EpubFrame,
  html: HtmlFrame,
};
