import {
  listIndices,
  RENDER_CHANNEL_COUNT,
  RENDER_SAMPLE_RATE_HZ,
  type RenderOptions,
  type RenderRequest,
} from '@kleisma/core';

import { getSettlingSeconds } from '../automation';
import { createEffectsChain, getEffectsTailSeconds } from '../effects/effects-chain';
import { LIMITER_LATENCY_SECONDS } from '../effects/limiter';
import { createSequenceSource } from '../transport/step-source';
import { createTransport } from '../transport/transport';
import { SOUNDS } from '../voices/sounds';
import { createVoiceAllocator } from '../voices/voice-allocator';

/** Silence that is rendered and discarded, during which the effects settle. */
const PRE_ROLL_SECONDS = 0.2;
/** Voices are created one block ahead, because each connected node costs CPU before it starts. */
const BLOCK_SECONDS = 0.25;
/** Covers the rounding of a suspension time to a render quantum. */
const BLOCK_MARGIN_SECONDS = 0.01;
const MAX_TAIL_SECONDS = 30;
const FADED_TAIL_FRACTION = 0.2;

/** Returns the input of a gain that fades out the end of the tail, which may be cut short. */
function createFadeOut(context: OfflineAudioContext, tailSeconds: number): AudioNode {
  const endTime = context.length / context.sampleRate;
  const fader = new GainNode(context);
  fader.gain.setValueAtTime(1, endTime - FADED_TAIL_FRACTION * tailSeconds);
  fader.gain.linearRampToValueAtTime(0, endTime);
  fader.connect(context.destination);
  return fader;
}

/**
 * Renders `request` with the voices, effects and transport of live playback. Returns the samples of
 * each channel, with step 0 at index 0. After an abort, the remaining samples are silent.
 */
export async function renderSequence(
  { sequence, stepCount, sound: soundId, fx }: RenderRequest,
  { onProgress, signal }: RenderOptions,
): Promise<Float32Array[]> {
  const sound = SOUNDS[soundId];
  const source = createSequenceSource(sequence, stepCount);
  const fullTailSeconds = getSettlingSeconds(sound.releaseSeconds) + getEffectsTailSeconds(fx);
  const tailSeconds = Math.min(MAX_TAIL_SECONDS, fullTailSeconds);
  const endTime = PRE_ROLL_SECONDS + stepCount * source.stepSeconds + tailSeconds;
  const frameCount = Math.ceil(endTime * RENDER_SAMPLE_RATE_HZ);
  const context = new OfflineAudioContext(RENDER_CHANNEL_COUNT, frameCount, RENDER_SAMPLE_RATE_HZ);

  const output = createFadeOut(context, tailSeconds);
  const allocator = createVoiceAllocator(createEffectsChain(output, fx).input);
  const transport = createTransport(context, {
    source,
    startTime: PRE_ROLL_SECONDS - LIMITER_LATENCY_SECONDS,
    startNotes: (notes, time) => allocator.startNotes(sound, notes, time),
  });
  // An OfflineAudioContext cannot be closed. Disconnected, it finishes at once and is freed.
  signal.addEventListener('abort', () => output.disconnect());

  async function scheduleBlock(blockTime: number): Promise<void> {
    await context.suspend(blockTime);
    if (!signal.aborted) {
      allocator.removeEndedVoices();
      transport.takeStartedSteps(blockTime);
      transport.scheduleUntil(blockTime + BLOCK_SECONDS + BLOCK_MARGIN_SECONDS);
      onProgress(blockTime / endTime);
    }
    await context.resume();
  }

  const blockCount = Math.ceil((endTime - BLOCK_MARGIN_SECONDS) / BLOCK_SECONDS);
  const blocks = listIndices(blockCount).map((index) => scheduleBlock(index * BLOCK_SECONDS));
  const [buffer] = await Promise.all([context.startRendering(), ...blocks]);
  return listIndices(RENDER_CHANNEL_COUNT).map((channelIndex) =>
    buffer.getChannelData(channelIndex).subarray(PRE_ROLL_SECONDS * RENDER_SAMPLE_RATE_HZ),
  );
}
