import { SYNTH_PAGE_HTML } from '@kleisma/synth';
import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { emitAppState } from '../../../test-support/emit-app-state';
import { createSynthClient } from './synth-client';
import { SynthWebView } from './synth-web-view';

jest.mock('react-native-webview', () => jest.requireActual('../../../test-support/mock-web-view'));

function getWebView() {
  return screen.UNSAFE_getByType(WebView).instance;
}

function renderReadyWebView() {
  jest.clearAllMocks();
  const { audioEngine, connection } = createSynthClient();
  render(<SynthWebView connection={connection} />);
  getWebView().sendFromPage({ type: 'ready' });
  const listener = jest.fn();
  audioEngine.subscribe(listener);
  return { audioEngine, listener };
}

test('the WebView loads the bundled page and may play without a touch', () => {
  renderReadyWebView();

  expect(getWebView().props).toMatchObject({
    source: { html: SYNTH_PAGE_HTML },
    mediaPlaybackRequiresUserAction: false,
  });
});

test.each([
  ['https://localhost/', true],
  ['https://localhost/other', false],
  ['https://example.com/', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  renderReadyWebView();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

describe.each([
  ['onError', 'loadFailure'],
  ['onContentProcessDidTerminate', 'processTerminated'],
  ['onRenderProcessGone', 'processTerminated'],
])('%s', (handlerName, reason) => {
  test('emits interrupted', () => {
    const { listener } = renderReadyWebView();

    act(() => getWebView().props[handlerName]());

    expect(listener).toHaveBeenCalledWith({ type: 'interrupted', reason });
  });

  test('sends later calls to a new WebView', () => {
    const { audioEngine } = renderReadyWebView();
    const lostWebView = getWebView();

    act(() => lostWebView.props[handlerName]());
    getWebView().sendFromPage({ type: 'ready' });
    audioEngine.noteOn(440, 100, 'key');

    expect(lostWebView.listCommandTypes()).toEqual([]);
    expect(getWebView().listCommandTypes()).toEqual(['noteOn']);
  });
});

test('going to the background emits interrupted', () => {
  const { listener } = renderReadyWebView();

  emitAppState('background');

  expect(listener).toHaveBeenCalledWith({ type: 'interrupted', reason: 'background' });
});

test('the audio is closed in the background and reopened in the foreground', () => {
  renderReadyWebView();

  emitAppState('background');
  emitAppState('active');

  expect(getWebView().listCommandTypes()).toEqual(['closeAudio', 'openAudio']);
});

test('becoming inactive does not interrupt', () => {
  const { listener } = renderReadyWebView();

  emitAppState('inactive');
  emitAppState('active');

  expect(listener).not.toHaveBeenCalled();
});
