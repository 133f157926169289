import { compileActiveSequence, DEFAULT_FX } from '@kleisma/core';
import { buildStudioData } from '@kleisma/core/test-support/builders';

import { connectReadyStubPage, connectStubPage } from '../../../test-support/synth-page-stub';

const REQUEST = {
  sequence: compileActiveSequence(buildStudioData()),
  stepCount: 16,
  sound: 'sine',
  fx: DEFAULT_FX,
};
const FIRST_CHUNK = { type: 'renderChunk', renderId: 1, pcmBase64: 'AQIDBA==', isLast: false };
const LAST_CHUNK = { type: 'renderChunk', renderId: 1, pcmBase64: 'BQYH/w==', isLast: true };

function startRender(stub = connectReadyStubPage()) {
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const result = stub.audioEngine.renderSequence(REQUEST, {
    onProgress,
    signal: abortController.signal,
  });
  return { ...stub, abortController, onProgress, result };
}

test('a render resolves to its decoded chunks, in order', async () => {
  const { result, sendFromPage } = startRender();

  sendFromPage(FIRST_CHUNK);
  sendFromPage(LAST_CHUNK);

  expect(await result).toEqual({
    sampleRateHz: 44_100,
    channelCount: 2,
    pcmChunks: [Uint8Array.of(1, 2, 3, 4), Uint8Array.of(5, 6, 7, 255)],
  });
});

test('each chunk but the last requests the next one', () => {
  const { commands, sendFromPage } = startRender();

  sendFromPage(FIRST_CHUNK);
  sendFromPage(LAST_CHUNK);

  expect(commands.map((command) => command.type)).toEqual(['startRender', 'readRenderChunk']);
});

test('progress is forwarded and ends at 1', () => {
  const { onProgress, sendFromPage } = startRender();

  sendFromPage({ type: 'renderProgress', renderId: 1, fraction: 0.4 });
  sendFromPage(LAST_CHUNK);

  expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
});

test('aborting rejects the render', async () => {
  const { abortController, result } = startRender();

  abortController.abort();

  await expect(result).rejects.toThrow('aborted');
});

test('cancelRender is the last command of an aborted render, even with a chunk in transit', async () => {
  const { abortController, commands, result, sendFromPage } = startRender();

  abortController.abort();
  sendFromPage(FIRST_CHUNK);
  await result.catch(() => {});

  expect(commands.at(-1)).toEqual({ type: 'cancelRender', renderId: 1 });
});

test('an error in the page rejects the render', async () => {
  const { result, sendFromPage } = startRender();

  sendFromPage({ type: 'renderError', renderId: 1, description: 'NotSupportedError' });

  await expect(result).rejects.toThrow('NotSupportedError');
});

test('a killed page rejects the render', async () => {
  const { connection, result } = startRender();

  connection.reportPageLoss('processTerminated');

  await expect(result).rejects.toThrow('the synth page was lost');
});

test('a render continues through an interruption of the audio session', async () => {
  const { result, sendFromPage } = startRender();

  sendFromPage({ type: 'interrupted' });
  sendFromPage(LAST_CHUNK);

  expect((await result).pcmChunks).toHaveLength(1);
});

test('a render is rejected while the page is loading', async () => {
  const { result } = startRender(connectStubPage());

  await expect(result).rejects.toThrow('requires a ready synth page');
});
