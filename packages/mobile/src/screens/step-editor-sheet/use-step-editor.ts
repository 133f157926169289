import { getFrequencyHz, isStepPlayable, updateStep, type Step } from '@kleisma/core';
import { useRef } from 'react';

import { useAudition } from '../../hooks/use-audition';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';
import { useActivePitchContext } from '../../hooks/use-pitch-context';

interface StepEditor {
  step: Step;
  /** Stores `changes` and sounds the result. */
  changeStep: (changes: Partial<Step>) => void;
  /** Stores each value of a slider drag. The whole drag is one undo entry. */
  dragVelocity: (velocity: number) => void;
  endVelocityDrag: (velocity: number) => void;
}

export function useStepEditor(stepIndex: number): StepEditor {
  const editPattern = useEditPattern();
  const auditionNote = useAudition();
  const context = useActivePitchContext();
  const step = usePattern((pattern) => pattern.steps[stepIndex]);
  const dragIdRef = useRef<symbol | null>(null);

  function auditionStep(changedStep: Step): void {
    if (!isStepPlayable(changedStep, context.scale.degrees.length)) return;
    const { degree, octave, velocity } = changedStep;
    auditionNote(getFrequencyHz(context, degree, octave), velocity);
  }

  function changeStep(changes: Partial<Step>): void {
    editPattern((pattern) => updateStep(pattern, stepIndex, changes));
    auditionStep({ ...step, ...changes });
  }

  function dragVelocity(velocity: number): void {
    dragIdRef.current ??= Symbol('velocity drag');
    editPattern((pattern) => updateStep(pattern, stepIndex, { velocity }), dragIdRef.current);
  }

  function endVelocityDrag(velocity: number): void {
    dragVelocity(velocity);
    dragIdRef.current = null;
    auditionStep({ ...step, velocity });
  }

  return { step, changeStep, dragVelocity, endVelocityDrag };
}
