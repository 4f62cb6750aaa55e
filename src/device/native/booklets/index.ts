import type { BookletViews } from '@/device/booklet-views';

import { EpubBooklet } from './EpubBooklet';
import { HtmlBooklet } from './HtmlBooklet';
import { PdfBooklet } from './PdfBooklet';

export const bookletViews: BookletViews = { pdf: PdfBooklet, epub: EpubBooklet, html: HtmlBooklet };
