import type { ReactElement } from 'react';

import type { BookletViewProps } from '@/device/booklet-views';

import { BookletWebView } from './BookletWebView';
import { HTML_SCRIPT } from './page/html-page';

export function HtmlBooklet(props: BookletViewProps): ReactElement {
  return <BookletWebView {...props} source={{ uri: props.uri }} script={HTML_SCRIPT} />;
}
