import { useImperativeHandle, useState } from 'react';

import type { BookletViewProps } from '@/device/booklet-views';

import { createPdfSession, type PdfSession } from './pdf-session';
import { useBookletListener } from './useBookletListener';

/** Ties a booklet view's props to its PDF. `showPage` is read once, when the view mounts. */
export function usePdfSession(
  { ref, ...props }: BookletViewProps,
  showPage: (page: number) => void
): PdfSession {
  const listener = useBookletListener(props);
  const [session] = useState(() => createPdfSession(props.initialPlace, showPage, listener));
  useImperativeHandle(ref, () => session, [session]);
  return session;
}
