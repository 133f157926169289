import { createDraftFromScale, getBuiltInScale } from '@kleisma/core';
import { buildDraft } from '@kleisma/core/test-support/galaxy';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listHeldFrequenciesHz } from '../../../test-support/engine-calls';
import {
  finalizeGesture,
  getDotPoint,
  listTrayDegrees,
  moveFingers,
  pressFingers,
  releaseFingers,
  tapDot,
} from '../../../test-support/galaxy';
import { pressControl, renderApp } from '../../../test-support/render-app';
import { listRenderedViews } from '../../../test-support/rendered-views';
import { createTestServices } from '../../../test-support/test-services';

function renderGalaxy(draft = buildDraft({ pitches: [] })) {
  return renderApp(createTestServices({ draft, settings: { rootHz: 200 } }));
}

async function holdDot(ratio) {
  await pressFingers([getDotPoint(ratio)]);
  await act(async () => jest.advanceTimersByTime(400));
}

function listPinchPoints(span) {
  return [-span / 2, span / 2].map((offset) => ({ x: 195 + offset, y: 220 }));
}

function listRowRatios() {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('the field', () => {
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
    ['a cancelled touch', finalizeGesture],
  ])('%s releases a held interval', async (_cause, interruptPress) => {
    const { audioEngine } = await renderGalaxy();
    await holdDot('3/2');

    await interruptPress();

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

  test('the end of a pinch updates the interval count', async () => {
    await renderGalaxy();
    await pressFingers(listPinchPoints(50));
    await moveFingers(listPinchPoints(200));

    await releaseFingers();

    expect(await screen.findByText('80 intervals')).toBeOnTheScreen();
  });

  test('the zoom button raises the interval count', async () => {
    await renderGalaxy();

    await pressControl('button', 'Increase Zoom');

    expect(await screen.findByText('22 intervals')).toBeOnTheScreen();
  });
});

describe('the tray', () => {
  test('degrees are listed by cents', async () => {
    await renderGalaxy();

    for (const ratio of ['7/4', '5/4', '3/2']) await tapDot(ratio);

    expect(listTrayDegrees()).toEqual(['5/4', '3/2', '7/4']);
  });

  test('a degree in cents can be removed', async () => {
    await renderGalaxy(buildDraft({ pitches: [350, [3, 2]] }));

    await pressControl('button', 'Remove 350.0 cents');

    expect(listTrayDegrees()).toEqual(['3/2']);
  });

  test('the root alone cannot be saved', async () => {
    await renderGalaxy(buildDraft());

    await pressControl('button', 'Clear notes');

    expect(screen.getByRole('button', { name: 'Save scale' })).toBeDisabled();
  });

  test('each undo reverts one change', async () => {
    await renderGalaxy(buildDraft({ pitches: [350] }));
    await tapDot('3/2');
    await pressControl('button', 'Clear notes');

    await pressControl('button', 'Undo');
    await pressControl('button', 'Undo');

    expect(listTrayDegrees()).toEqual(['350.0']);
  });

  test('the preview plays the draft up and down', async () => {
    const { audioEngine } = await renderGalaxy(buildDraft({ pitches: [[3, 2]] }));

    await pressControl('button', 'Preview notes');

    const [[preview]] = audioEngine.listCallArgs('startPreview');
    expect(preview.frequenciesHz.map(Math.round)).toEqual([200, 300, 400, 300, 200]);
  });

  test('a change to the draft stops the preview', async () => {
    const { audioEngine } = await renderGalaxy(buildDraft());
    await pressControl('button', 'Preview notes');

    await tapDot('5/4');

    expect(audioEngine.listCallArgs('stopPreview')).toHaveLength(1);
  });
});

describe('the interval list', () => {
  test.each([
    ['By pitch', ['1/1', '5/4', '4/3', '3/2', '5/3', '7/4']],
    ['By consonance', ['1/1', '3/2', '4/3', '5/3', '5/4', '7/4']],
  ])('%s orders the rows', async (sortLabel, expectedRatios) => {
    await renderGalaxy();
    await pressControl('button', '6 intervals');

    await pressControl('radio', sortLabel);

    expect(listRowRatios()).toEqual(expectedRatios);
  });

  test('a row toggles its interval', async () => {
    await renderGalaxy();
    await pressControl('button', '6 intervals');

    await pressControl('checkbox', '4/3, 498.0 cents, Perfect fourth');

    expect(screen.getByRole('checkbox', { name: /^4\/3/ })).toBeChecked();
  });

  test('a long press on a row sounds the interval with the root', async () => {
    const { audioEngine } = await renderGalaxy();
    await pressControl('button', '6 intervals');

    fireEvent(screen.getByRole('checkbox', { name: /^5\/4/ }), 'longPress');

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([200, 250]);
  });
});

test('the legend explains size and colour', async () => {
  await renderGalaxy();

  await pressControl('button', 'How to read Galaxy');

  expect(screen.getByText('Size is consonance')).toBeOnTheScreen();
  expect(screen.getByText('Colour and angle are pitch')).toBeOnTheScreen();
});
