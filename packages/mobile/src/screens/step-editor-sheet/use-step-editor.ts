import { getFrequencyHz, isStepPlayable, updateStep, type Step } from '@kleisma/core';

import { useAudition } from '../../hooks/use-audition';
import { useDragEdit, useEditPattern, usePattern } from '../../hooks/use-pattern';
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
  const { applyDragEdit, endDragEdit } = useDragEdit();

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
    applyDragEdit((pattern) => updateStep(pattern, stepIndex, { velocity }));
  }

  function endVelocityDrag(velocity: number): void {
    dragVelocity(velocity);
    endDragEdit();
    auditionStep({ ...step, velocity });
  }

  return { step, changeStep, dragVelocity, endVelocityDrag };
}
