import { readFileSync } from 'node:fs';

import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

const PAGES = 100;
const STARTS = {
  pdf: { format: 'pdf', page: 1 },
  html: { format: 'html', anchor: '' },
  epub: { format: 'epub', href: '', anchor: null, cfi: null },
};

/** Shows the file's own first bytes, so that a test sees which file was opened, and where. */
function BookletView({ ref, uri, initialPlace, pageStyle, onOpen, onMove, onLink, onFail }) {
  const format = uri.split('.').pop();
  const [start] = useState(() => readFileSync(uri, 'latin1').slice(0, 60));
  const [place, goTo] = useState(initialPlace ?? STARTS[format]);
  useImperativeHandle(ref, () => ({ goTo }));

  const report = useEffectEvent(() => {
    if (start.includes('locked')) return onFail('password');
    if (start.includes('endless')) return;
    onOpen({
      pageCount: format === 'pdf' ? PAGES : null,
      contents: [{ title: 'Valves', depth: 0, place: { format, page: 7 } }],
    });
    onMove({ place, progress: (place.page ?? 0) / PAGES, section: null });
  });
  useEffect(() => void report(), [place]);

  return (
    <Text testID="booklet" {...{ place, pageStyle, onLink, onScrollTo: goTo }}>
      {start}
    </Text>
  );
}

export const bookletViews = { pdf: BookletView, epub: BookletView, html: BookletView };

/** Follows redirects and keeps a cookie, as the WebView does, and shows the page's source. */
export function createWebPage(phone) {
  async function load(url) {
    const response = await fetch(url, { redirect: 'manual', headers: { cookie: phone.cookie } });
    phone.cookie = response.headers.getSetCookie()[0]?.split(';')[0] ?? phone.cookie;
    const next = response.headers.get('location');
    return next ? load(new URL(next, url).href) : response.text();
  }

  return function WebPage({ url, shouldLoad, onCrash }) {
    const [source, setSource] = useState('');
    useEffect(() => void load(url).then(setSource), [url]);
    return (
      <Text testID="web-page" {...{ url, onCrash, onFollowLink: shouldLoad }}>
        {source}
      </Text>
    );
  };
}
