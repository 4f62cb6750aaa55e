import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';

import type { Web, WebPageProps } from '../web';

declare module 'react-native' {
  /** Exported by React Native, but missing from its type definitions. */
  export const Networking: { clearCookies(done: (hadCookies: boolean) => void): void };
}

/** On Android, `localStorage` outlasts an incognito view and would pass to the next student. */
const FORGET_EARLIER_VISITS = `
  if (!sessionStorage.getItem('fernleaf')) localStorage.clear();
  sessionStorage.setItem('fernleaf', 'visiting');
  true;
`;

function WebPage({ ref, url, shouldLoad, onNavigate, onError, onCrash }: WebPageProps): ReactNode {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => view.current?.goBack() }));

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      incognito
      injectedJavaScriptBeforeContentLoaded={FORGET_EARLIER_VISITS}
      allowsBackForwardNavigationGestures
      // Any narrower list matches by prefix, and opens what it misses without asking us.
      originWhitelist={['*']}
      // Android leaves `isTopFrame` out.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || shouldLoad(request.url)
      }
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (shouldLoad(targetUrl))
          view.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
      }}
      onNavigationStateChange={onNavigate}
      onError={({ nativeEvent }) => onError({ url: nativeEvent.url, status: null })}
      onHttpError={({ nativeEvent }) =>
        onError({ url: nativeEvent.url, status: nativeEvent.statusCode })
      }
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
    />
  );
}

export const web: Web = {
  Page: WebPage,
  // On Android even an incognito WebView stores its cookies, in the jar that this empties.
  clearCookies: () => new Promise(resolve => Networking.clearCookies(() => resolve())),
};
