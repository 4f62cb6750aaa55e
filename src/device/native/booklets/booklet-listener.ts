import type { BookletViewProps } from '@/device/booklet-views';

export type BookletListener = Pick<BookletViewProps, 'onOpen' | 'onMove' | 'onLink' | 'onFail'>;
