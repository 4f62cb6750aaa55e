import { useEffect, useImperativeHandle, useState } from 'react';

import type { BookletViewProps } from '@/device/booklet-views';

import { createPageSession, type PageHost, type PageSession } from './page-session';
import { useBookletListener } from './useBookletListener';

/** Ties a booklet view's props to its page. `host` is read once, when the view mounts. */
export function usePageSession({ ref, ...props }: BookletViewProps, host: PageHost): PageSession {
  const listener = useBookletListener(props);
  const [session] = useState(() => createPageSession(props, host, listener));
  useImperativeHandle(ref, () => session, [session]);

  const { textScale, pageColor, textColor, linkColor } = props.pageStyle;
  useEffect(() => {
    session.restyle({ textScale, pageColor, textColor, linkColor });
  }, [session, textScale, pageColor, textColor, linkColor]);

  return session;
}
