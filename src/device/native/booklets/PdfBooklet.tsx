import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { BookletViewProps } from '@/device/booklet-views';

import { useBookletListener } from './useBookletListener';
import { usePdfSession } from './usePdfSession';

const FIT_WIDTH = 0;

export function PdfBooklet(props: BookletViewProps): ReactElement {
  const { uri, pageStyle } = props;
  const viewer = useRef<PdfRef>(null);
  const listener = useBookletListener(props);
  const session = usePdfSession(props, page => viewer.current?.setPage(page));

  // Android reloads the document whenever a prop changes, so this element is made once.
  // It has no `page`, because iOS returns to that page on every change of layout.
  const pages = useMemo(
    () => (
      <Pdf
        ref={viewer}
        source={{ uri }}
        style={styles.pages}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        enableDoubleTapZoom
        trustAllCerts={false}
        renderActivityIndicator={() => <View />}
        onLoadComplete={(pageCount, _path, _size, outline) =>
          session.loaded(pageCount, Array.isArray(outline) ? outline : [])
        }
        onPageChanged={session.turnedTo}
        onPressLink={listener.onLink}
        onError={({ message }) =>
          listener.onFail(message.startsWith('Password required') ? 'password' : 'broken')
        }
      />
    ),
    [listener, session, uri]
  );

  return <View style={[styles.surround, { backgroundColor: pageStyle.pageColor }]}>{pages}</View>;
}

const styles = StyleSheet.create({
  surround: { flex: 1 },
  pages: { flex: 1, backgroundColor: 'transparent' },
});
