import { randomBytes } from 'node:crypto';

import { act, render } from '@testing-library/react-native';

import { EpubBooklet } from '../EpubBooklet';
import { HtmlBooklet } from '../HtmlBooklet';

import { viewProps } from './view-props';

const mockWebView = { render: jest.fn(), mount: jest.fn(), postMessage: jest.fn() };
const mockDisk = { files: new Map<string, Uint8Array>(), openHandles: 0 };

jest.mock('react-native-webview', () => ({
  WebView(props) {
    const { useEffect, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(props.ref, () => ({ postMessage: mockWebView.postMessage }));
    useEffect(() => mockWebView.mount(), []);
    mockWebView.render(props);
    return null;
  },
}));

jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: jest.fn(uri => ({
    open() {
      const bytes = mockDisk.files.get(uri);
      if (!bytes) throw new Error('No such file');
      mockDisk.openHandles++;
      return {
        offset: 0,
        readBytes(length) {
          return bytes.subarray(this.offset, this.offset + length);
        },
        close: () => mockDisk.openHandles--,
      };
    },
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.files.clear();
});

const webView = () => mockWebView.render.mock.lastCall[0];
const commands = () => mockWebView.postMessage.mock.calls.map(([message]) => JSON.parse(message));
const pageSays = report =>
  act(async () => webView().onMessage({ nativeEvent: { data: JSON.stringify(report) } }));

describe.each([
  { format: 'html', Booklet: HtmlBooklet },
  { format: 'epub', Booklet: EpubBooklet },
])('the $format view', ({ format, Booklet }) => {
  const place = { format, anchor: "it's `${here}`" };

  async function open(initialPlace = null) {
    const props = { ...viewProps(format), initialPlace };
    const { rerender } = render(<Booklet {...props} />);
    await pageSays({ type: 'ready' });
    await pageSays({ type: 'opened', contents: [] });
    return { props, rerender };
  }

  it('sends the saved place and the style as data, not as script', async () => {
    const { props } = await open(place);

    expect(commands()).toEqual([{ type: 'open', place, style: props.pageStyle }]);
    expect(webView().injectedJavaScript).not.toContain(place.anchor);
    expect(props.onOpen).toHaveBeenCalledWith({ contents: [], pageCount: null });
  });

  it('opens at a place that was asked for while the page was loading', async () => {
    const props = viewProps(format);
    render(<Booklet {...props} />);

    props.ref.current.goTo(place);
    await pageSays({ type: 'ready' });

    expect(commands()).toMatchObject([{ type: 'open', place }]);
  });

  it('restyles the open page only when a value changes', async () => {
    const { props, rerender } = await open();

    rerender(<Booklet {...props} pageStyle={{ ...props.pageStyle }} />);
    rerender(<Booklet {...props} pageStyle={{ ...props.pageStyle, textScale: 2 }} />);

    expect(commands()).toMatchObject([
      { type: 'open' },
      { type: 'restyle', style: { textScale: 2 } },
    ]);
    expect(mockWebView.mount).toHaveBeenCalledTimes(1);
  });

  it('grants the page no other file', async () => {
    await open();

    expect(webView().allowFileAccess).toBe(format === 'html');
    expect(webView().allowingReadAccessToURL).toBeUndefined();
    expect(webView().allowFileAccessFromFileURLs).toBeUndefined();
    expect(webView().allowUniversalAccessFromFileURLs).toBeUndefined();
  });

  it('loads its own page and nothing else', async () => {
    await open();
    const { source, originWhitelist, onShouldStartLoadWithRequest } = webView();
    const own = source.uri ?? source.baseUrl;
    const asked = [
      own,
      `${own}x`,
      'file:///documents/other.html',
      'https://library.invalid/',
      'tel:1',
    ];

    expect(originWhitelist).toEqual(['*']);
    expect(asked.filter(url => onShouldStartLoadWithRequest({ url }))).toEqual([own]);
  });

  it('hands a tapped link to the app', async () => {
    const { props } = await open();

    await pageSays({ type: 'link', url: 'https://library.invalid/' });

    expect(props.onLink).toHaveBeenCalledWith('https://library.invalid/');
  });

  it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'comes back at the same place after %s',
    async crash => {
      const { props } = await open();
      await pageSays({ type: 'moved', whereabouts: { place, progress: 0.5, section: null } });

      act(() => webView()[crash]());
      await pageSays({ type: 'ready' });
      await pageSays({ type: 'opened', contents: [] });

      expect(mockWebView.mount).toHaveBeenCalledTimes(2);
      expect(commands().at(-1)).toMatchObject({ type: 'open', place });
      expect(props.onOpen).toHaveBeenCalledTimes(1);
    }
  );

  it('fails when the page crashes again before it is back', async () => {
    const { props } = await open();

    act(() => webView().onRenderProcessGone());
    act(() => webView().onRenderProcessGone());

    expect(props.onFail.mock.calls).toEqual([['broken']]);
  });

  it('fails when the page cannot be loaded', () => {
    const props = viewProps(format);
    render(<Booklet {...props} />);

    act(() => webView().onError());

    expect(props.onFail).toHaveBeenCalledWith('broken');
  });
});

describe("an EPUB's file", () => {
  it('reaches the page in parts, and is closed after each', async () => {
    const props = viewProps('epub');
    const book = randomBytes(300_000);
    mockDisk.files.set(props.uri, book);
    render(<EpubBooklet {...props} />);
    await pageSays({ type: 'ready' });
    const lastPart = () => Buffer.from(commands().at(-1).base64, 'base64');

    await pageSays({ type: 'read', offset: 0 });
    const first = lastPart();
    await pageSays({ type: 'read', offset: first.length });

    expect(first.length).toBeLessThan(book.length);
    expect(Buffer.concat([first, lastPart()]).equals(book)).toBe(true);
    expect(mockDisk.openHandles).toBe(0);
  });

  it('is reported as broken when it is missing', async () => {
    const props = viewProps('epub');
    render(<EpubBooklet {...props} />);

    await pageSays({ type: 'read', offset: 0 });

    expect(props.onFail).toHaveBeenCalledWith('broken');
  });
});
