import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { Place } from '@fernleaf/contract';
import type { Browser, Page } from 'playwright-core';

import type { OpenedBooklet, OpenFailure, PageStyle, Whereabouts } from '@/device/booklet-views';
import { EPUB_PAGE, EPUB_SCRIPT } from '@/device/native/booklets/page/epub-page';
import { HTML_SCRIPT } from '@/device/native/booklets/page/html-page';
import { createPageSession } from '@/device/native/booklets/page-session';

export const LIGHT = {
  textScale: 1,
  pageColor: '#ffffff',
  textColor: '#111827',
  linkColor: '#0d7377',
};
export const DARK = {
  textScale: 1,
  pageColor: '#0f172a',
  textColor: '#f1f5f9',
  linkColor: '#14b8a6',
};

export const UPRIGHT = { width: 390, height: 720 };

export async function openPhone(browser: Browser) {
  const page = await browser.newPage({ viewport: UPRIGHT, isMobile: true, hasTouch: true });
  await page.route(EPUB_PAGE.baseUrl, route =>
    route.fulfill({ contentType: 'text/html', body: EPUB_PAGE.html })
  );
  return page;
}

/** Does for a booklet's file what the phone's WebView does, with the same page, script and session. */
export async function openWebView(
  page: Page,
  path: string,
  { initialPlace = null as Place | null, pageStyle = LIGHT as PageStyle } = {}
) {
  const heard = {
    opened: [] as OpenedBooklet[],
    moves: [] as Whereabouts[],
    links: [] as string[],
    failures: [] as OpenFailure[],
  };
  let settle = () => {};
  const settled = new Promise<void>(resolve => (settle = resolve));
  const file = await readFile(path);

  // Like a WebView's injection, this runs despite the page's policy and lends the page no `eval`.
  const devTools = await page.context().newCDPSession(page);
  const inject = (expression: string) =>
    devTools.send('Runtime.evaluate', { expression, allowUnsafeEvalBlockedByCSP: false });

  const session = createPageSession(
    { initialPlace, pageStyle },
    {
      postMessage: data =>
        void inject(
          `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`
        ),
      readBytes: async (offset, length) => file.subarray(offset, offset + length),
    },
    {
      onOpen: booklet => heard.opened.push(booklet),
      onLink: url => heard.links.push(url),
      onMove(whereabouts) {
        heard.moves.push(whereabouts);
        settle();
      },
      onFail(failure) {
        heard.failures.push(failure);
        settle();
      },
    }
  );

  const isEpub = path.endsWith('.epub');
  await page.goto(isEpub ? EPUB_PAGE.baseUrl : pathToFileURL(path).href);
  await devTools.send('Runtime.enable');
  await devTools.send('Runtime.addBinding', { name: 'postToApp' });
  devTools.on('Runtime.bindingCalled', ({ payload }) => session.receive(payload));
  page.once('domcontentloaded', () => devTools.detach());
  await inject('window.ReactNativeWebView = { postMessage: postToApp }');
  await inject(isEpub ? EPUB_SCRIPT : HTML_SCRIPT);
  await settled;

  return { session, ...heard };
}
