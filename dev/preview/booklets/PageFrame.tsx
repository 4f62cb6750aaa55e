import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { BookletViewProps } from '@/device/booklet-views';
import { EPUB_PAGE, EPUB_SCRIPT } from '@/device/native/booklets/page/epub-page';
import { HTML_SCRIPT } from '@/device/native/booklets/page/html-page';
import { usePageSession } from '@/device/native/booklets/usePageSession';

import { Frame } from './Frame';

interface PageFrameProps extends BookletViewProps {
  loadPage(uri: string): Promise<string>;
}

/** A browser cannot inject past a page's policy as a WebView does, so the script precedes it. */
function withScript(html: string, script: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const element = page.createElement('script');
  element.src = `data:text/javascript;charset=utf-8,${encodeURIComponent(`
    window.ReactNativeWebView = { postMessage: message => parent.postMessage(message) };
    addEventListener('load', () => { ${script} });
  `)}`;
  page.head.prepend(element);
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

async function readFile(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} could not be read.`);
  return response.blob();
}

async function loadHtmlPage(uri: string): Promise<string> {
  return withScript(await (await readFile(uri)).text(), HTML_SCRIPT);
}

async function loadEpubPage(): Promise<string> {
  return withScript(EPUB_PAGE.html, EPUB_SCRIPT);
}

function PageFrame({ loadPage, ...props }: PageFrameProps): ReactElement | null {
  const { uri, pageStyle } = props;
  const frame = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);
  const session = usePageSession(props, {
    postMessage: message => frame.current?.contentWindow?.postMessage(message),
    async readBytes(offset, length) {
      const part = (await readFile(uri)).slice(offset, offset + length);
      return new Uint8Array(await part.arrayBuffer());
    },
  });

  const fail = useEffectEvent(() => props.onFail('broken'));
  useEffect(() => {
    loadPage(uri).then(setHtml, () => fail());
  }, [loadPage, uri]);

  if (html === null) return null;
  return <Frame ref={frame} html={html} color={pageStyle.pageColor} onMessage={session.receive} />;
}

export function HtmlFrame(props: BookletViewProps): ReactElement {
  return <PageFrame {...props} loadPage={loadHtmlPage} />;
}

export function EpubFrame(props: BookletViewProps): ReactElement {
  return <PageFrame {...props} loadPage={loadEpubPage} />;
}
