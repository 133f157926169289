import { act, fireEvent, screen } from '@testing-library/react-native';

import { listPlayedFrequenciesHz } from '../../../test-support/engine-calls';
import { renderPatternTab } from '../../../test-support/pattern-tabs';
import { pressControl } from '../../../test-support/render-app';
import { getSlider } from '../../../test-support/sliders';

/** Degree 2 is 5/4 and degree 4 is 3/2. */
const SETTINGS = { activeScaleId: 'just-major', rootHz: 400 };

async function renderStepEditor(stepNumber, patternFields?, settings = SETTINGS) {
  const { audioEngine } = await renderPatternTab('Sequencer', patternFields, settings);
  await pressControl('button', new RegExp(`^Step ${stepNumber},`));
  return audioEngine;
}

async function dragVelocity(velocities) {
  const slider = getSlider('Velocity');
  for (const velocity of velocities)
    await act(async () => fireEvent(slider, 'valueChange', velocity));
  await act(async () => fireEvent(slider, 'slidingComplete', velocities.at(-1)));
}

test('choosing a degree turns the step on', async () => {
  await renderStepEditor(1);

  await pressControl('radio', /^Degree 2,/);

  expect(screen.getByRole('switch', { name: 'Step on' })).toBeChecked();
});

test('each choice of degree and octave is sounded', async () => {
  const audioEngine = await renderStepEditor(1);

  await pressControl('radio', /^Degree 2,/);
  await pressControl('radio', '−1');

  expect(listPlayedFrequenciesHz(audioEngine)).toEqual([expect.closeTo(500), expect.closeTo(250)]);
});

test('Next step moves the editor to the following step', async () => {
  await renderStepEditor(1);

  await pressControl('button', 'Next step');
  await pressControl('radio', /^Degree 4,/);
  await pressControl('button', 'Close');

  expect(screen.getByLabelText(/^Step 2, degree 4,/)).toBeOnTheScreen();
});

test.each([
  ['Previous step', 1],
  ['Next step', 32],
])('%s is disabled on step %i', async (name, stepNumber) => {
  await renderStepEditor(stepNumber);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a 72-degree scale has 72 options', async () => {
  await renderStepEditor(1, {}, { activeScaleId: '72-tet-chromatic' });

  expect(screen.getAllByLabelText(/^Degree \d+,/)).toHaveLength(72);
});

test('a velocity drag is sounded once, at its final value', async () => {
  const audioEngine = await renderStepEditor(1, { notes: [0] });

  await dragVelocity([90, 60, 30]);

  expect(audioEngine.listCallArgs('noteOn')).toEqual([[400, 30, expect.any(String)]]);
});

test('Undo reverts one whole velocity drag', async () => {
  await renderStepEditor(1, { notes: [0] });
  await dragVelocity([90, 80]);
  await dragVelocity([60, 30]);
  await pressControl('button', 'Close');

  await pressControl('button', 'Undo');

  expect(screen.getByLabelText(/^Step 1,.* velocity 80$/)).toBeOnTheScreen();
});

test('a step beyond the scale says why it is silent', async () => {
  await renderStepEditor(1, { notes: [11] });

  expect(screen.getByText(/this scale has no degree 11/)).toBeOnTheScreen();
});

test('a step beyond the scale is not sounded when its octave changes', async () => {
  const audioEngine = await renderStepEditor(1, { notes: [11] });

  await pressControl('radio', '+1');

  expect(listPlayedFrequenciesHz(audioEngine)).toEqual([]);
});

test('Extend loop makes an inactive step play', async () => {
  await renderStepEditor(3, { notes: [0, 0, 4], stepCount: 1 });

  await pressControl('button', 'Extend loop');

  expect(screen.getByText('Sounds at 600.00 Hz')).toBeOnTheScreen();
});
