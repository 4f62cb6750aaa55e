import { createRef } from 'react';

import type { BookletViewHandle } from '@/device/booklet-views';

export function viewProps(format: string) {
  return {
    ref: createRef<BookletViewHandle>(),
    uri: `file:///documents/booklets/b1.${format}`,
    initialPlace: null,
    pageStyle: { textScale: 1, pageColor: 'page', textColor: 'text', linkColor: 'link' },
    onOpen: jest.fn(),
    onMove: jest.fn(),
    onLink: jest.fn(),
    onFail: jest.fn(),
  };
}
