import { createDraftFromScale, getBuiltInScale } from '@kleisma/core';
import { buildDraft } from '@kleisma/core/test-support/galaxy';
import { act, screen } from '@testing-library/react-native';

import { listHeldFrequenciesHz } from '../../../test-support/engine-calls';
import {
  cancelFingers,
  getDotPoint,
  listTrayDegrees,
  moveFingers,
  pressFingers,
  releaseFingers,
  renderGalaxy,
  tapDot,
} from '../../../test-support/galaxy';
import { pressControl } from '../../../test-support/render-app';
import { listRenderedViews } from '../../../test-support/rendered-views';

async function holdDot(ratio) {
  await pressFingers([getDotPoint(ratio)]);
  await act(async () => jest.advanceTimersByTime(400));
}

function listPinchPoints(span) {
  return [-span / 2, span / 2].map((offset) => ({ x: 195 + offset, y: 220 }));
}

test('a tap sounds the exact ratio', async () => {
  const { audioEngine } = await renderGalaxy();

  await tapDot('7/4');

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([350]);
});

test('a tap gives a haptic', async () => {
  const { triggerHaptic } = await renderGalaxy();

  await tapDot('7/4');

  expect(triggerHaptic).toHaveBeenCalledTimes(1);
});

test('a tap on a selected dot removes its degree', async () => {
  await renderGalaxy(buildDraft({ pitches: [[7, 4]] }));

  await tapDot('7/4');

  expect(listTrayDegrees()).toEqual([]);
});

test('the first touched dot replaces the hint with its ratio, cents and name', async () => {
  await renderGalaxy();
  expect(screen.getByText('Pinch to reveal more')).toBeOnTheScreen();

  await tapDot('7/4');

  expect(screen.queryByText('Pinch to reveal more')).toBeNull();
  expect(screen.getByText('7/4 · 968.8¢')).toBeOnTheScreen();
  expect(screen.getByText('Harmonic seventh')).toBeOnTheScreen();
});

test('a long press sustains the interval with the root', async () => {
  const { audioEngine } = await renderGalaxy();

  await holdDot('3/2');
  await act(async () => jest.advanceTimersByTime(2000));

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([200, 300]);
});

test('the end of a long press releases both notes', async () => {
  const { audioEngine } = await renderGalaxy();
  await holdDot('3/2');

  await releaseFingers();

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
});

test('a long press leaves the draft unchanged', async () => {
  await renderGalaxy();
  await holdDot('3/2');

  await releaseFingers();

  expect(listTrayDegrees()).toEqual([]);
});

test.each([
  ['a drag', () => moveFingers([{ x: 0, y: 0 }])],
  ['a second finger', () => pressFingers(listPinchPoints(50))],
  ['a cancelled touch', cancelFingers],
])('%s releases a held interval', async (_cause, interruptPress) => {
  const { audioEngine } = await renderGalaxy();
  await holdDot('3/2');

  await interruptPress();

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
});

test('a touch that is cancelled before it becomes a long press sounds nothing', async () => {
  const { audioEngine } = await renderGalaxy();
  await pressFingers([getDotPoint('3/2')]);

  await cancelFingers();
  await act(async () => jest.advanceTimersByTime(400));

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
});

test('a pinch that starts on a dot does not add it', async () => {
  await renderGalaxy();
  await pressFingers([getDotPoint('3/2')]);

  await pressFingers([getDotPoint('3/2'), getDotPoint('5/4')]);
  await releaseFingers();

  expect(listTrayDegrees()).toEqual([]);
});

test('leaving the tab releases a held interval', async () => {
  const { audioEngine } = await renderGalaxy();
  await holdDot('3/2');

  await pressControl('tab', 'Keyboard');

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
});

test('a 73rd degree is refused with the reason', async () => {
  await renderGalaxy(createDraftFromScale(getBuiltInScale('72-tet-chromatic')));

  await tapDot('3/2');

  expect(screen.getByText(/^A scale holds up to 72 notes/)).toBeOnTheScreen();
});

test('a pinch across zoom levels re-renders nothing', async () => {
  await renderGalaxy();
  await pressFingers(listPinchPoints(50));
  await moveFingers(listPinchPoints(51));

  const renderedViews = await listRenderedViews(() => moveFingers(listPinchPoints(200)));

  expect(renderedViews.length).toBe(0);
});

test.each([
  ['released', releaseFingers],
  ['cancelled', cancelFingers],
])('a %s pinch updates the interval count', async (_outcome, endPinch) => {
  await renderGalaxy();
  await pressFingers(listPinchPoints(50));
  await moveFingers(listPinchPoints(200));

  await endPinch();

  expect(await screen.findByText('80 intervals')).toBeOnTheScreen();
});

test('the zoom button raises the interval count', async () => {
  await renderGalaxy();

  await pressControl('button', 'Increase Zoom');

  expect(await screen.findByText('22 intervals')).toBeOnTheScreen();
});
