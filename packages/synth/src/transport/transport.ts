import { NOTE_GATE_FRACTION } from '@kleisma/core';

import type { Note } from '../voices/note-response';
import type { Voice } from '../voices/voice';
import type { StepSource } from './step-source';

/** A step that starts sooner than this may already be playing, so an edit leaves it unchanged. */
const MIN_RESCHEDULE_LEAD_SECONDS = 0.02;

interface ScheduledStep {
  stepIndex: number;
  startTime: number;
  voices: Voice[];
}

interface TransportOptions {
  source: StepSource;
  /** The time of step 0. */
  startTime: number;
  startNotes: (notes: Note[], time: number) => Voice[];
}

export interface Transport {
  /** Schedules every step that starts before `time`. */
  scheduleUntil: (time: number) => void;
  /** Returns the indices of the steps that started by `time`. Each index is returned once. */
  takeStartedSteps: (time: number) => number[];
  /** Cancels the steps that have not started and schedules them again. */
  rescheduleSteps: () => void;
  /** Plays `source` from the next step on, keeping the step counter. */
  replaceSource: (source: StepSource) => void;
  stopNotes: () => void;
}

export function createTransport(context: BaseAudioContext, options: TransportOptions): Transport {
  let { source } = options;
  let nextStep = { stepIndex: 0, startTime: options.startTime };
  let queuedSteps: ScheduledStep[] = [];
  let currentVoices: Voice[] = [];

  function scheduleNextStep(): void {
    const { stepIndex, startTime } = nextStep;
    const releaseTime = startTime + NOTE_GATE_FRACTION * source.stepSeconds;
    // After the page has been blocked, the steps that it missed must not all sound at once.
    const isMissed = releaseTime <= context.currentTime;
    const voices = isMissed ? [] : options.startNotes(source.listNotes(stepIndex), startTime);
    for (const voice of voices) voice.startRelease(releaseTime);
    queuedSteps.push({ stepIndex, startTime, voices });
    nextStep = { stepIndex: stepIndex + 1, startTime: startTime + source.stepSeconds };
  }

  function rescheduleSteps(): void {
    const { currentTime } = context;
    const firstIndex = queuedSteps.findIndex(
      (step) => step.startTime > currentTime + MIN_RESCHEDULE_LEAD_SECONDS,
    );
    if (firstIndex === -1) return;
    const cancelledSteps = queuedSteps.splice(firstIndex);
    for (const voice of cancelledSteps.flatMap((step) => step.voices)) voice.fadeOut(currentTime);
    nextStep = cancelledSteps[0];
    // The next `scheduleUntil` call may come too late for this step.
    scheduleNextStep();
  }

  return {
    scheduleUntil: (time) => {
      while (nextStep.startTime < time) scheduleNextStep();
    },
    takeStartedSteps: (time) => {
      const startedSteps = queuedSteps.filter((step) => step.startTime <= time);
      queuedSteps = queuedSteps.slice(startedSteps.length);
      if (startedSteps.length > 0) currentVoices = startedSteps[startedSteps.length - 1].voices;
      return startedSteps.map((step) => step.stepIndex);
    },
    rescheduleSteps,
    replaceSource: (newSource) => {
      source = newSource;
      rescheduleSteps();
    },
    stopNotes: () => {
      const queuedVoices = queuedSteps.flatMap((step) => step.voices);
      for (const voice of [...currentVoices, ...queuedVoices]) voice.fadeOut(context.currentTime);
    },
  };
}
