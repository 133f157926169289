import type { Locator, Page } from '@playwright/test';

interface AudioTap {
  commands: string[];
  /** The output in mono, 10 ms a chunk. Nothing is recorded while the context is suspended. */
  chunks: Float32Array[];
  context?: AudioContext;
}

declare global {
  interface Window {
    audioTap: AudioTap;
  }
  class MediaStreamTrackProcessor {
    constructor(options: { track: MediaStreamTrack; maxBufferSize: number });
    readable: AsyncIterable<AudioData>;
  }
}

export function getSynthBody(page: Page) {
  return page.frameLocator('iframe[name="synth"]').locator('body');
}

/** Runs in a frame, and records the frame's incoming messages and its audio output. */
export function installAudioTap() {
  const tap: AudioTap = { commands: [], chunks: [] };
  window.audioTap = tap;
  window.addEventListener('message', (event) => tap.commands.push(event.data));

  let recorderNode: MediaStreamAudioDestinationNode;
  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connectNode, node: AudioNode, args) {
      const { context } = node;
      const isOutput = context instanceof AudioContext && args[0] === context.destination;
      if (isOutput && tap.context !== context) {
        tap.context = context;
        recorderNode = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
        const [track] = recorderNode.stream.getAudioTracks();
        const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 10_000 });
        void (async () => {
          for await (const audioData of readable) {
            const chunk = new Float32Array(audioData.numberOfFrames);
            audioData.copyTo(chunk, { planeIndex: 0 });
            audioData.close();
            tap.chunks.push(chunk);
          }
        })();
      }
      if (isOutput) Reflect.apply(connectNode, node, [recorderNode]);
      return Reflect.apply(connectNode, node, args);
    },
  });
}

/**
 * Has each synth frame run `installAudioTap` first. The script is inserted into `srcdoc`, because
 * an init script can reach a sandboxed frame after the frame's own script has run.
 */
export async function tapSynthFrames(page: Page) {
  await page.addInitScript((scriptHtml) => {
    HTMLIFrameElement.prototype.setAttribute = function (name, value) {
      const isSource = name.toLowerCase() === 'srcdoc';
      const newValue = isSource ? value.replace('<head>', `<head>${scriptHtml}`) : value;
      Element.prototype.setAttribute.call(this, name, newValue);
    };
  }, `<script>(${installAudioTap})()</script>`);
}

/** Returns what the frame of `frameBody` has output, from chunk `startIndex` on. */
export async function readTappedOutput(frameBody: Locator, startIndex: number) {
  const { chunksBase64, sampleRateHz } = await frameBody.evaluate(
    (_, index) => ({
      chunksBase64: window.audioTap.chunks
        .slice(index)
        .map((chunk) => btoa(String.fromCharCode(...new Uint8Array(chunk.buffer)))),
      sampleRateHz: window.audioTap.context!.sampleRate,
    }),
    startIndex,
  );
  const bytes = Buffer.concat(chunksBase64.map((text) => Buffer.from(text, 'base64')));
  return { samples: new Float32Array(new Uint8Array(bytes).buffer), sampleRateHz };
}
