import {
  DEFAULT_VELOCITY,
  DraftError,
  findDraftSourceScale,
  toggleDraftDegree,
  transposeFrequencyHz,
  type Degree,
} from '@kleisma/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from './app-context';
import { useAudition } from './use-audition';
import { useHaptic } from './use-haptic';
import { useToast } from './use-toast';

/** Intervals sound at their exact cents above the root, whatever the tuning. */
export interface IntervalActions {
  playInterval: (degree: Degree) => void;
  /** Plays `degree` and toggles it in the draft. If it cannot be added, a toast says why. */
  toggleInterval: (degree: Degree) => void;
  /** Sounds `degree` with the root until `releaseInterval` is called or the screen loses focus. */
  holdInterval: (degree: Degree) => void;
  releaseInterval: () => void;
}

/** Returns a stable set of the actions that the Galaxy canvas and the interval list share. */
export function useIntervalActions(): IntervalActions {
  const { t } = useTranslation('galaxy');
  const { audioEngine } = useServices();
  const { studioStore } = useStores();
  const auditionNote = useAudition();
  const triggerHaptic = useHaptic();
  const showToast = useToast();
  const heldVoiceIds = useRef<string[]>([]);

  const actions = useMemo(() => {
    function getIntervalFrequencyHz(cents: number): number {
      return transposeFrequencyHz(studioStore.getState().settings.rootHz, cents);
    }

    function playInterval(degree: Degree): void {
      auditionNote(getIntervalFrequencyHz(degree.cents));
      triggerHaptic();
    }

    function toggleInterval(degree: Degree): void {
      playInterval(degree);
      try {
        studioStore.setState((data) => ({
          draft: toggleDraftDegree(data.draft, degree, findDraftSourceScale(data)),
        }));
      } catch (error) {
        if (!(error instanceof DraftError)) throw error;
        showToast(t(`errors.${error.code}`, error.values), 'error');
      }
    }

    function releaseInterval(): void {
      for (const voiceId of heldVoiceIds.current) audioEngine.noteOff(voiceId);
      heldVoiceIds.current = [];
    }

    function holdInterval(degree: Degree): void {
      releaseInterval();
      for (const cents of new Set([0, degree.cents])) {
        const voiceId = `held-interval-${cents}`;
        audioEngine.noteOn(getIntervalFrequencyHz(cents), DEFAULT_VELOCITY, voiceId);
        heldVoiceIds.current.push(voiceId);
      }
      triggerHaptic();
    }

    return { playInterval, toggleInterval, holdInterval, releaseInterval };
  }, [audioEngine, auditionNote, showToast, studioStore, t, triggerHaptic]);

  useFocusEffect(useCallback(() => actions.releaseInterval, [actions]));
  return actions;
}
