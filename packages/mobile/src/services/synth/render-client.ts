import {
  RENDER_CHANNEL_COUNT,
  RENDER_SAMPLE_RATE_HZ,
  type RenderCommand,
  type RenderedAudio,
  type RenderMessage,
  type RenderOptions,
  type RenderRequest,
} from '@kleisma/core';
import { toByteArray } from 'base64-js';

interface PendingRender {
  pcmChunks: Uint8Array[];
  onProgress: RenderOptions['onProgress'];
  resolve: (audio: RenderedAudio) => void;
  reject: (error: Error) => void;
}

interface RenderClient {
  renderSequence: (request: RenderRequest, options: RenderOptions) => Promise<RenderedAudio>;
  receiveMessage: (message: RenderMessage) => void;
  rejectPendingRenders: () => void;
}

/** Starts offline renders in the synth page and collects their chunks. */
export function createRenderClient(sendCommand: (command: RenderCommand) => void): RenderClient {
  const pendingRenders = new Map<number, PendingRender>();
  let renderCount = 0;

  function rejectRender(renderId: number, cause: string): void {
    pendingRenders.get(renderId)?.reject(new Error(`Render ${renderId} did not finish: ${cause}`));
    pendingRenders.delete(renderId);
  }

  function cancelRender(renderId: number): void {
    if (pendingRenders.has(renderId)) sendCommand({ type: 'cancelRender', renderId });
    rejectRender(renderId, 'its signal was aborted');
  }

  function receiveMessage(message: RenderMessage): void {
    const { renderId } = message;
    const render = pendingRenders.get(renderId);
    if (!render) return;
    if (message.type === 'renderProgress') return render.onProgress(message.fraction);
    if (message.type === 'renderError') return rejectRender(renderId, message.description);

    render.pcmChunks.push(toByteArray(message.pcmBase64));
    if (!message.isLast) return sendCommand({ type: 'readRenderChunk', renderId });
    pendingRenders.delete(renderId);
    render.onProgress(1);
    render.resolve({
      sampleRateHz: RENDER_SAMPLE_RATE_HZ,
      channelCount: RENDER_CHANNEL_COUNT,
      pcmChunks: render.pcmChunks,
    });
  }

  return {
    renderSequence: (request, { onProgress, signal }) =>
      new Promise((resolve, reject) => {
        renderCount += 1;
        const renderId = renderCount;
        pendingRenders.set(renderId, { pcmChunks: [], onProgress, resolve, reject });
        sendCommand({ type: 'startRender', renderId, request });
        if (signal.aborted) cancelRender(renderId);
        else signal.addEventListener('abort', () => cancelRender(renderId));
      }),
    receiveMessage,
    rejectPendingRenders: () => {
      for (const renderId of [...pendingRenders.keys()])
        rejectRender(renderId, 'the synth page was lost');
    },
  };
}
