import { SYNTH_PAGE_HTML } from '@kleisma/synth';
import { useCallback, useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { WebView } from 'react-native-webview';

import type { SynthConnection } from './synth-connection';
import { useSynthPage } from './use-synth-page';

/** Nothing is fetched from `baseUrl`; it only makes the page a secure context. */
const PAGE_SOURCE = { html: SYNTH_PAGE_HTML, baseUrl: 'https://localhost/' };
/** A URL outside this list would open in the browser instead of being refused below. */
const ORIGIN_WHITELIST = ['*'];
/** iOS loads the page only while the view is in a window, which rules out `display: 'none'`. */
const HIDDEN_STYLE: ViewStyle = {
  position: 'absolute',
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
};

/** The invisible WebView that runs the synth page. Mount it outside every navigator. */
export function SynthWebView({ connection }: { connection: SynthConnection }): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const postMessage = useCallback((text: string) => webViewRef.current?.postMessage(text), []);
  const pageKey = useSynthPage(connection, postMessage);

  return (
    <View aria-hidden style={HIDDEN_STYLE}>
      <WebView
        key={pageKey}
        ref={webViewRef}
        source={PAGE_SOURCE}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={(request) => request.url === PAGE_SOURCE.baseUrl}
        mediaPlaybackRequiresUserAction={false}
        onMessage={(event) => connection.receiveMessage(event.nativeEvent.data)}
        onError={() => connection.reportPageLoss('loadFailure')}
        onContentProcessDidTerminate={() => connection.reportPageLoss('processTerminated')}
        onRenderProcessGone={() => connection.reportPageLoss('processTerminated')}
      />
    </View>
  );
}
