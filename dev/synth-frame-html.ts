import { SYNTH_PAGE_HTML } from '@kleisma/synth';

const BRIDGE_SCRIPT = `window.ReactNativeWebView = {
  postMessage: (text) => parent.postMessage(text, '*'),
};`;

/** The synth page with the bridge that react-native-webview would inject ahead of its CSP. */
export const SYNTH_FRAME_HTML = SYNTH_PAGE_HTML.replace(
  '<head>',
  `<head><script>${BRIDGE_SCRIPT}</script>`,
);
