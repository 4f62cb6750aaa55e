import type { ReactNode } from 'react';

import type { Web, WebPageProps } from '@/device/web';

function WebPage({ url, onNavigate }: WebPageProps): ReactNode {
  const onLoad = (): void => onNavigate({ canGoBack: false, loading: false });
  return <iframe title="Web campus" src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}

/** A browser lets no page watch another site's frame or touch its cookies. */
export const web: Web = { Page: WebPage, clearCookies: async () => {} };
