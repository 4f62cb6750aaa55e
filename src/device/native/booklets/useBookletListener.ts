import { useLayoutEffect, useMemo, useRef } from 'react';

import type { BookletListener } from './booklet-listener';

/** A listener that keeps its identity, and calls the callbacks of the latest render. */
export function useBookletListener(callbacks: BookletListener): BookletListener {
  const latest = useRef(callbacks);
  useLayoutEffect(() => {
    latest.current = callbacks;
  });

  return useMemo(
    () => ({
      onOpen: booklet => latest.current.onOpen(booklet),
      onMove: whereabouts => latest.current.onMove(whereabouts),
      onLink: url => latest.current.onLink(url),
      onFail: failure => latest.current.onFail(failure),
    }),
    []
  );
}
