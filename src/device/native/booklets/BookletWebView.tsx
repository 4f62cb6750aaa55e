import { File, FileMode } from 'expo-file-system';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { BookletViewProps, OpenedBooklet } from '@/device/booklet-views';

import { usePageSession } from './usePageSession';

interface BookletWebViewProps extends BookletViewProps {
  source: { uri: string } | { html: string; baseUrl: string };
  script: string;
}

// The WebView hands an address that is not on this list to the system, without asking us.
const EVERY_ORIGIN = ['*'];
// The number for 'normal', a word that only the iOS half of the library understands.
const NORMAL_DECELERATION = 0.998;

async function readPart(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function BookletWebView({ source, script, ...props }: BookletWebViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [crashes, setCrashes] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  function onOpen(booklet: OpenedBooklet): void {
    setIsOpen(true);
    props.onOpen(booklet);
  }

  const session = usePageSession(
    { ...props, onOpen },
    {
      postMessage: message => webView.current?.postMessage(message),
      readBytes: (offset, length) => readPart(props.uri, offset, length),
    }
  );

  function onCrash(): void {
    if (session.recover()) setCrashes(crashes + 1);
    else props.onFail('broken');
  }

  const isFile = 'uri' in source;
  const address = isFile ? source.uri : source.baseUrl;
  const page = { backgroundColor: props.pageStyle.pageColor };

  return (
    <WebView
      key={crashes}
      ref={webView}
      source={source}
      injectedJavaScript={script}
      containerStyle={page}
      style={[page, !isOpen && styles.unstyled]}
      allowFileAccess={isFile}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      decelerationRate={NORMAL_DECELERATION}
      textZoom={100}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === address}
      onOpenWindow={({ nativeEvent }) => props.onLink(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => session.receive(nativeEvent.data)}
      onError={() => props.onFail('broken')}
      renderError={() => <View />}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}

const styles = StyleSheet.create({
  unstyled: { opacity: 0 },
});
