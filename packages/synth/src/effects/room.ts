import { getSeededRandom } from '@kleisma/core';

import { getLowPassCoefficient } from '../low-pass-coefficient';

export interface Room {
  /** The time in which low frequencies decay by 60 dB. */
  decaySeconds: number;
  preDelaySeconds: number;
}

const CHANNEL_COUNT = 2;
/** Each segment decays by 20 dB. Many short segments would be audible as a flutter echo. */
const SEGMENT_COUNT = 3;
const FINAL_GAIN = 0.001;
const INITIAL_CUTOFF_HZ = 9000;
const FINAL_CUTOFF_HZ = 700;
const UNIFORM_NOISE_POWER = 1 / 3;

/** Returns the low-pass coefficient at `decayFraction`, which is 0 at the start and 1 at -60 dB. */
function getDampingCoefficient(decayFraction: number, sampleRateHz: number): number {
  const initialCoefficient = getLowPassCoefficient(INITIAL_CUTOFF_HZ, sampleRateHz);
  const finalCoefficient = getLowPassCoefficient(FINAL_CUTOFF_HZ, sampleRateHz);
  return initialCoefficient * (finalCoefficient / initialCoefficient) ** decayFraction;
}

function getSegmentFrameCount(room: Room, sampleRateHz: number): number {
  return Math.round(((room.decaySeconds - room.preDelaySeconds) * sampleRateHz) / SEGMENT_COUNT);
}

/**
 * Fills `samples` with decaying noise whose treble decays faster, as air absorbs it. The noise has
 * unit energy before filtering, so every room returns a note at about its dry level.
 */
function writeFirstSegment(samples: Float32Array, sampleRateHz: number, seed: number): void {
  const frameFraction = 1 / (SEGMENT_COUNT * samples.length);
  const gainRatio = FINAL_GAIN ** frameFraction;
  let gain = Math.sqrt((1 - gainRatio ** 2) / UNIFORM_NOISE_POWER);
  let coefficient = getDampingCoefficient(0, sampleRateHz);
  const coefficientRatio = getDampingCoefficient(frameFraction, sampleRateHz) / coefficient;
  let filteredNoise = 0;
  for (let index = 0; index < samples.length; index += 1) {
    filteredNoise += coefficient * (2 * getSeededRandom(seed, index) - 1 - filteredNoise);
    samples[index] = gain * filteredNoise;
    gain *= gainRatio;
    coefficient *= coefficientRatio;
  }
}

/** Holds the pre-delay and the first segment. The channels are uncorrelated and deterministic. */
function createImpulseResponse(context: BaseAudioContext, room: Room): AudioBuffer {
  const { sampleRate } = context;
  const preDelayFrameCount = Math.round(room.preDelaySeconds * sampleRate);
  const frameCount = preDelayFrameCount + getSegmentFrameCount(room, sampleRate);
  const buffer = context.createBuffer(CHANNEL_COUNT, frameCount, sampleRate);
  const seed = Math.round(room.decaySeconds * sampleRate);
  for (let channelIndex = 0; channelIndex < CHANNEL_COUNT; channelIndex += 1) {
    const samples = buffer.getChannelData(channelIndex).subarray(preDelayFrameCount);
    writeFirstSegment(samples, sampleRate, seed + channelIndex);
  }
  return buffer;
}

/**
 * Creates the filter that gives the first segment the level and damping of segment `segmentIndex`.
 * Its zero cancels the first segment's low-pass and its pole applies the later one, both taken at
 * the middle of the segment.
 */
function createSegmentFilter(context: BaseAudioContext, segmentIndex: number): AudioNode {
  const [firstCoefficient, laterCoefficient] = [0, segmentIndex].map((index) =>
    getDampingCoefficient((index + 0.5) / SEGMENT_COUNT, context.sampleRate),
  );
  const gain = (FINAL_GAIN ** (segmentIndex / SEGMENT_COUNT) * laterCoefficient) / firstCoefficient;
  return new IIRFilterNode(context, {
    feedforward: [gain, gain * (firstCoefficient - 1)],
    feedback: [1, laterCoefficient - 1],
  });
}

/**
 * Returns a node that outputs the stereo reverberation of the mono `source`. A convolver's CPU use
 * grows with its length, so it holds only the first segment of the decay. Delayed and filtered
 * copies of `source` produce the later segments.
 */
export function createRoomOutput(source: AudioNode, room: Room): AudioNode {
  const { context } = source;
  const buffer = createImpulseResponse(context, room);
  const convolver = new ConvolverNode(context, { buffer, disableNormalization: true });
  source.connect(convolver);

  const segmentSeconds = getSegmentFrameCount(room, context.sampleRate) / context.sampleRate;
  for (let segmentIndex = 1; segmentIndex < SEGMENT_COUNT; segmentIndex += 1) {
    const delayTime = segmentIndex * segmentSeconds;
    source
      .connect(createSegmentFilter(context, segmentIndex))
      .connect(new DelayNode(context, { delayTime, maxDelayTime: delayTime }))
      .connect(convolver);
  }
  return convolver;
}
