import { useRef, type ReactElement } from 'react';

import type { BookletViewProps, OpenFailure } from '@/device/booklet-views';
import type { OutlineItem } from '@/device/native/booklets/pdf-session';
import { usePdfSession } from '@/device/native/booklets/usePdfSession';

import { Frame } from './Frame';
import { PDF_PAGE } from './pdf-page';

type Report =
  | { type: 'ready' }
  | { type: 'loaded'; pageCount: number; outline: OutlineItem[] }
  | { type: 'turned'; page: number }
  | { type: 'failed'; failure: OpenFailure };

export function PdfFrame(props: BookletViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  function send(command: { uri: string } | { page: number }): void {
    frame.current?.contentWindow?.postMessage(command);
  }

  const session = usePdfSession(props, page => send({ page }));

  function receive(message: string): void {
    const report: Report = JSON.parse(message);
    switch (report.type) {
      case 'ready':
        return send({ uri: props.uri });
      case 'loaded':
        return session.loaded(report.pageCount, report.outline);
      case 'turned':
        return session.turnedTo(report.page);
      case 'failed':
        return props.onFail(report.failure);
    }
  }

  return (
    <Frame ref={frame} html={PDF_PAGE} color={props.pageStyle.pageColor} onMessage={receive} />
  );
}
