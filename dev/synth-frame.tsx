import type { SynthConnection } from '@kleisma/mobile/src/services/synth/synth-connection';
import { useSynthPage } from '@kleisma/mobile/src/services/synth/use-synth-page';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import type { DeviceSimulator } from './device-simulator';
import { SYNTH_FRAME_HTML } from './synth-frame-html';

interface SynthFrameProps {
  connection: SynthConnection;
  simulator: DeviceSimulator;
}

/** Stands in for the WebView. A sandboxed frame runs in its own process, as a WebView does. */
export function SynthFrame({ connection, simulator }: SynthFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const postMessage = useCallback(
    (text: string) => frameRef.current?.contentWindow?.postMessage(text, '*'),
    [],
  );
  const pageKey = useSynthPage(connection, postMessage);

  useEffect(() => {
    function receiveMessage(event: MessageEvent<string>): void {
      if (event.source !== frameRef.current?.contentWindow) return;
      if (simulator.isPageLoadFailing) connection.reportPageLoss('loadFailure');
      else connection.receiveMessage(event.data);
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [connection, simulator]);

  return (
    <iframe
      key={pageKey}
      ref={frameRef}
      name="synth"
      title="Synth"
      sandbox="allow-scripts"
      allow="autoplay"
      srcDoc={SYNTH_FRAME_HTML}
      inert
      style={{ position: 'absolute', width: 1, height: 1, border: 0, opacity: 0 }}
    />
  );
}
