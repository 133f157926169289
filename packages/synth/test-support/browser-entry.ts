import type { PlaybackCommand, PlaybackEvent, RenderMessage, RenderRequest } from '@kleisma/core';
import { fromByteArray } from 'base64-js';

import { createRoomOutput, type Room } from '../src/effects/room';
import { createRenderServer } from '../src/render/render-server';
import { createSynth } from '../src/synth';

const QUANTUM_FRAME_COUNT = 128;

interface Timeline {
  seconds: number;
  sampleRateHz: number;
  outputLatencySeconds: number;
  /** An entry without a command is a tick. */
  entries: { time: number; command?: PlaybackCommand }[];
}

function encodeChannels(buffer: AudioBuffer) {
  return [0, 1].map((channelIndex) =>
    fromByteArray(new Uint8Array(buffer.getChannelData(channelIndex).buffer)),
  );
}

/** Returns the base64 samples of each channel of `room`'s response to a unit impulse. */
export async function renderImpulseResponse(room: Room, seconds: number, sampleRateHz: number) {
  const context = new OfflineAudioContext(2, seconds * sampleRateHz, sampleRateHz);
  const buffer = context.createBuffer(1, 1, sampleRateHz);
  buffer.getChannelData(0).fill(1);
  const impulse = new AudioBufferSourceNode(context, { buffer });
  createRoomOutput(impulse, room).connect(context.destination);
  impulse.start();
  return encodeChannels(await context.startRendering());
}

/** Renders the synth offline, and pauses to run each entry at the nearest render quantum. */
export async function renderTimeline({
  seconds,
  sampleRateHz,
  outputLatencySeconds,
  entries,
}: Timeline) {
  const context = new OfflineAudioContext(2, Math.ceil(seconds * sampleRateHz), sampleRateHz);
  Object.defineProperty(context, 'state', { value: 'running' });
  const events: (PlaybackEvent & { time: number })[] = [];
  const synth = createSynth(context, (event) =>
    events.push({ ...event, time: context.currentTime }),
  );

  const quantumSeconds = QUANTUM_FRAME_COUNT / sampleRateHz;
  const entriesByQuantum = Map.groupBy(entries, ({ time }) => Math.round(time / quantumSeconds));
  const pauses = [...entriesByQuantum].map(async ([quantumIndex, quantumEntries]) => {
    // A suspension time is rounded up to a quantum.
    await context.suspend(Math.max(0, quantumIndex - 0.5) * quantumSeconds);
    for (const { command } of quantumEntries) {
      if (command) synth.runCommand(command);
      else synth.processTick(outputLatencySeconds);
    }
    await context.resume();
  });
  const [buffer] = await Promise.all([context.startRendering(), ...pauses]);

  return { events, channelsBase64: encodeChannels(buffer), idleSeconds: synth.getIdleSeconds() };
}

/**
 * Acts as the app for render 2 and returns every message. With `cancelledRequest`, render 1 runs
 * first and is cancelled at its first progress message.
 */
export function collectRenderMessages(request: RenderRequest, cancelledRequest?: RenderRequest) {
  return new Promise((resolve) => {
    const messages: RenderMessage[] = [];
    const runCommand = createRenderServer((message) => {
      messages.push(message);
      if (message.renderId === 1) {
        runCommand({ type: 'cancelRender', renderId: 1 });
        runCommand({ type: 'startRender', renderId: 2, request });
      } else if (message.type === 'renderChunk' && !message.isLast) {
        runCommand({ type: 'readRenderChunk', renderId: 2 });
      } else if (message.type !== 'renderProgress') {
        resolve(messages);
      }
    });
    if (cancelledRequest)
      runCommand({ type: 'startRender', renderId: 1, request: cancelledRequest });
    else runCommand({ type: 'startRender', renderId: 2, request });
  });
}
