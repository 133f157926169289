import type { Note } from '../voices/note-response';
import type { Voice } from '../voices/voice';
import type { StepSource } from './step-source';
import { createTransport, type Transport } from './transport';

/** The longest pause of the page's thread that delays no note. Edits reschedule what is queued. */
const LOOK_AHEAD_SECONDS = 0.2;
/** Leaves time to build the first step's voices, so that it is as punctual as the others. */
export const START_DELAY_SECONDS = 0.05;

type StepListener = (stepIndex: number) => void;

interface Player {
  /** Replaces whatever is playing. `onStep` is called when each step becomes audible. */
  startPlayback: (source: StepSource, onStep: StepListener) => void;
  stopPlayback: () => void;
  getTransport: () => Transport | undefined;
  /** Schedules the look-ahead and reports the steps that started by `audibleTime`. */
  advanceTo: (audibleTime: number) => void;
}

/** Runs one transport at a time in real time. */
export function createPlayer(
  context: BaseAudioContext,
  startNotes: (notes: Note[], time: number) => Voice[],
): Player {
  let playback: { transport: Transport; onStep: StepListener } | null = null;

  function stopPlayback(): void {
    playback?.transport.stopNotes();
    playback = null;
  }

  return {
    startPlayback: (source, onStep) => {
      stopPlayback();
      const startTime = context.currentTime + START_DELAY_SECONDS;
      playback = { transport: createTransport(context, { source, startTime, startNotes }), onStep };
      playback.transport.scheduleUntil(context.currentTime + LOOK_AHEAD_SECONDS);
    },
    stopPlayback,
    getTransport: () => playback?.transport,
    advanceTo: (audibleTime) => {
      if (!playback) return;
      const { transport, onStep } = playback;
      transport.scheduleUntil(context.currentTime + LOOK_AHEAD_SECONDS);
      for (const stepIndex of transport.takeStartedSteps(audibleTime)) onStep(stepIndex);
    },
  };
}
