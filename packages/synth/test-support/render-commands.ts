import { listIndices, type FxState, type PlaybackCommand, type SoundId } from '@kleisma/core';

import { LIMITER_LATENCY_SECONDS } from '../src/effects/limiter';
import { TICK_SECONDS } from '../src/page/audio-output';
import { callInBrowser, decodeChannels } from './call-in-browser';
import { DRY_FX } from './dry-fx';

export const SAMPLE_RATE_HZ = 48_000;
/** Lets the limiter and the initial FX settle before time 0. */
export const PRE_ROLL_SECONDS = 0.4;

/** A command and the time, in seconds, at which it arrives. */
type TimedCommand = [number, PlaybackCommand];

interface RenderSettings {
  seconds: number;
  sound?: SoundId;
  fx?: Partial<FxState>;
  outputLatencySeconds?: number;
  /** No tick runs between these two times. */
  blockedInterval?: [number, number];
}

/** Renders the live synth's response to `commands`. Sample times exclude the limiter's latency. */
export async function renderCommands(commands: TimedCommand[], settings: RenderSettings) {
  const {
    seconds,
    sound = 'sine',
    fx,
    outputLatencySeconds = 0,
    blockedInterval = [0, 0],
  } = settings;
  const tickTimes = listIndices(Math.floor(seconds / TICK_SECONDS))
    .map((tickIndex) => tickIndex * TICK_SECONDS)
    .filter((time) => time <= blockedInterval[0] || time >= blockedInterval[1]);
  const outputOffsetSeconds = PRE_ROLL_SECONDS + LIMITER_LATENCY_SECONDS;

  const { events, channelsBase64, idleSeconds } = await callInBrowser('renderTimeline', {
    seconds: outputOffsetSeconds + seconds,
    sampleRateHz: SAMPLE_RATE_HZ,
    outputLatencySeconds,
    entries: [
      { time: 0, command: { type: 'setSound', sound } },
      { time: 0, command: { type: 'setFx', fx: { ...DRY_FX, ...fx } } },
      ...commands.map(([time, command]) => ({ time: PRE_ROLL_SECONDS + time, command })),
      ...tickTimes.map((time) => ({ time: PRE_ROLL_SECONDS + time })),
    ],
  });

  const channels = decodeChannels(channelsBase64);
  const getFrameIndex = (time: number) => Math.round((outputOffsetSeconds + time) * SAMPLE_RATE_HZ);
  return {
    events: events.map((event) => ({ ...event, time: event.time - PRE_ROLL_SECONDS })),
    idleSeconds,
    getSamples: (
      startTime = -PRE_ROLL_SECONDS,
      endTime = seconds,
      channelIndex = 0,
    ): Float32Array =>
      channels[channelIndex].subarray(getFrameIndex(startTime), getFrameIndex(endTime)),
  };
}
