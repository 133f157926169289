import { createPitchTransition, type PitchContext, type ScalePitches } from '@kleisma/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { usePreviewDegreeIndex } from '../hooks/use-scale-preview';
import { TRANSITION_MS } from '../theme/tokens';
import { PitchCircle } from './pitch-circle';

const easeProgress = Easing.out(Easing.cubic);

/** Returns pitches that move to `targetPitches`, starting from the pitches last drawn. */
function useAnimatedPitches(targetPitches: ScalePitches): ScalePitches {
  const isMotionReduced = useReducedMotion();
  const [drawnPitches, setDrawnPitches] = useState(targetPitches);
  const drawnPitchesRef = useRef(targetPitches);

  useEffect(() => {
    if (isMotionReduced || drawnPitchesRef.current === targetPitches) return undefined;
    const getPitches = createPitchTransition(drawnPitchesRef.current, targetPitches);
    const startMs = performance.now();

    function drawFrame(): void {
      const progress = (performance.now() - startMs) / TRANSITION_MS;
      drawnPitchesRef.current = progress < 1 ? getPitches(easeProgress(progress)) : targetPitches;
      setDrawnPitches(drawnPitchesRef.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    }
    let frameId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, targetPitches]);

  return isMotionReduced ? targetPitches : drawnPitches;
}

interface AnimatedPitchCircleProps {
  context: PitchContext;
  size: number;
}

/** A component of its own, so that a frame of the transition re-renders only the circle. */
export function AnimatedPitchCircle({ context, size }: AnimatedPitchCircleProps): ReactElement {
  const pitches = useAnimatedPitches(context.scale);
  const litDegreeIndex = usePreviewDegreeIndex(context);
  return <PitchCircle pitches={pitches} size={size} litDegreeIndex={litDegreeIndex} />;
}
