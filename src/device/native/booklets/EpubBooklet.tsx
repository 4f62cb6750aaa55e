import type { ReactElement } from 'react';

import type { BookletViewProps } from '@/device/booklet-views';

import { BookletWebView } from './BookletWebView';
import { EPUB_PAGE, EPUB_SCRIPT } from './page/epub-page';

export function EpubBooklet(props: BookletViewProps): ReactElement {
  return <BookletWebView {...props} source={EPUB_PAGE} script={EPUB_SCRIPT} />;
}
