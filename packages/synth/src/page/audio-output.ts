import type { PlaybackCommand, PlaybackEvent } from '@kleisma/core';

import { createSynth } from '../synth';

export const TICK_SECONDS = 0.02;
export const IDLE_TIMEOUT_SECONDS = 15;
export const STALL_TIMEOUT_MS = 3000;

const SOUNDING_COMMAND_TYPES: readonly PlaybackCommand['type'][] = [
  'noteOn',
  'glideTo',
  'setDrone',
  'startPreview',
  'startSequence',
];

interface AudioOutputListeners {
  onEvent: (event: PlaybackEvent) => void;
  /** The output no longer sounds and must be closed. */
  onLoss: (cause: 'interrupted' | 'stalled') => void;
}

export interface AudioOutput {
  runCommand: (command: PlaybackCommand) => void;
  closeContext: () => void;
}

/** Runs a synth on a new AudioContext, which is suspended whenever there is nothing to play. */
export function openAudioOutput({ onEvent, onLoss }: AudioOutputListeners): AudioOutput {
  const context = new AudioContext({ latencyHint: 'interactive' });
  let status: 'suspended' | 'resuming' | 'running' | 'closed';
  let stallTimer: ReturnType<typeof setInterval> | undefined;
  // A running context would interrupt other apps' audio before the user has played anything.
  suspendContext();
  const synth = createSynth(context, onEvent);
  synth.preloadRooms();

  function reportStall(): void {
    if (status !== 'closed') onLoss('stalled');
  }

  /** Ticks come from the audio clock, because a hidden page's timers are throttled. */
  function scheduleTick(): void {
    const timer = new ConstantSourceNode(context, { offset: 0 });
    timer.onended = () => {
      timer.disconnect();
      if (status !== 'closed') processTick();
    };
    timer.connect(context.destination);
    timer.start();
    timer.stop(context.currentTime + TICK_SECONDS);
  }

  function processTick(): void {
    status = 'running';
    // `outputLatency` is undefined before iOS 18.4.
    synth.processTick(context.outputLatency ?? 0);
    if (synth.getIdleSeconds() < IDLE_TIMEOUT_SECONDS) scheduleTick();
    else suspendContext();
  }

  function suspendContext(): void {
    status = 'suspended';
    clearInterval(stallTimer);
    context.suspend().catch(reportStall);
  }

  /** On iOS, `resume` can also hang, or resolve while the clock stays frozen. */
  function resumeContext(): void {
    status = 'resuming';
    context.resume().catch(reportStall);
    scheduleTick();
    let previousTime = context.currentTime;
    stallTimer = setInterval(() => {
      if (context.currentTime === previousTime) reportStall();
      previousTime = context.currentTime;
    }, STALL_TIMEOUT_MS);
  }

  context.onstatechange = () => {
    if (status === 'running' && context.state !== 'running') onLoss('interrupted');
  };

  return {
    runCommand: (command) => {
      synth.runCommand(command);
      if (status === 'suspended' && SOUNDING_COMMAND_TYPES.includes(command.type)) resumeContext();
    },
    closeContext: () => {
      status = 'closed';
      clearInterval(stallTimer);
      if (context.state !== 'closed') void context.close();
    },
  };
}
