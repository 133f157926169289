import { buildPattern } from '@kleisma/core/test-support/builders';
import { act } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';
import { createTestServices } from './test-services';

const FRAME_MS = 17;

/** Opens the Sequencer or the Launchpad on a pattern built from `patternFields`. */
export async function renderPatternTab(tabName, patternFields = {}, settings = {}) {
  const services = createTestServices({ patterns: [buildPattern(patternFields)], settings });
  await renderApp(services);
  act(() => services.audioEngine.emitEvent({ type: 'ready' }));
  await pressControl('tab', tabName);
  return services;
}

/** Reports transport step `stepIndex`, then runs the frame in which animated styles update. */
export async function emitStepEvent(audioEngine, stepIndex) {
  await act(async () => {
    audioEngine.emitEvent({ type: 'step', stepIndex });
    jest.advanceTimersByTime(FRAME_MS);
  });
}
