import { buildPattern } from '@kleisma/core/test-support/builders';
import { act, screen } from '@testing-library/react-native';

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

export function listPlayedFrequenciesHz(audioEngine) {
  return audioEngine.listCallArgs('noteOn').map(([frequencyHz]) => frequencyHz);
}

/** Returns the native views that `runAction` renders again, which gives them a new props object. */
export async function listRenderedViews(runAction) {
  const views = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
  const previousProps = views.map((view) => view.props);
  await runAction();
  return views.filter((view, viewIndex) => view.props !== previousProps[viewIndex]);
}
