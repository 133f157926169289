import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { listPlayedFrequenciesHz } from '../../../test-support/engine-calls';
import { emitStepEvent, renderPatternTab } from '../../../test-support/pattern-tabs';
import { sendPointerEvent } from '../../../test-support/pointers';
import { emitLayoutEvents, pressControl } from '../../../test-support/render-app';
import { listRenderedViews } from '../../../test-support/rendered-views';

/** Degree 2 is 5/4 and degree 4 is 3/2. */
const SETTINGS = { activeScaleId: 'just-major', rootHz: 400 };

// The layout of 7 degrees and 8 columns at the size that `emitLayoutEvents` reports.
const HEADER_WIDTH = 52;
const COLUMN_WIDTH = 42.25;
const ROW_HEIGHT = 60;

function renderLaunchpad(patternFields?) {
  return renderPatternTab('Launchpad', patternFields, SETTINGS);
}

function getHeaderPoint(degreeIndex) {
  return { x: HEADER_WIDTH / 2, y: (6.5 - degreeIndex) * ROW_HEIGHT };
}

function getCellPoint(degreeIndex, columnNumber) {
  return { ...getHeaderPoint(degreeIndex), x: HEADER_WIDTH + (columnNumber - 0.5) * COLUMN_WIDTH };
}

async function sendStroke(startPoint, ...laterPoints) {
  await sendPointerEvent('launchpad', 'down', startPoint);
  for (const point of laterPoints) await sendPointerEvent('launchpad', 'move', point);
  await sendPointerEvent('launchpad', 'up', laterPoints.at(-1) ?? startPoint);
}

/** Returns `[degreeIndex, columnNumber]` for each checked cell in view. */
function listCheckedCells() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((cell) => cell.props['aria-label'].match(/\d+/g).map(Number));
}

describe('a tap on a cell', () => {
  test('toggles it', async () => {
    await renderLaunchpad({ cells: [[0, 0]] });

    await sendStroke(getCellPoint(0, 1));
    await sendStroke(getCellPoint(2, 3));

    expect(listCheckedCells()).toEqual([[2, 3]]);
  });

  test('triggers a haptic', async () => {
    const { triggerHaptic } = await renderLaunchpad();

    await sendStroke(getCellPoint(2, 3));

    expect(triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('triggers no haptic while haptics are off', async () => {
    const { triggerHaptic } = await renderPatternTab('Launchpad', {}, { hapticsOn: false });

    await sendStroke(getCellPoint(2, 3));

    expect(triggerHaptic).not.toHaveBeenCalled();
  });

  test('sounds the added note while the transport is stopped', async () => {
    const { audioEngine } = await renderLaunchpad();

    await sendStroke(getCellPoint(2, 3));

    expect(listPlayedFrequenciesHz(audioEngine)).toEqual([expect.closeTo(500)]);
  });

  test('sounds no extra note during playback', async () => {
    const { audioEngine } = await renderLaunchpad();
    await pressControl('button', 'Play');

    await sendStroke(getCellPoint(2, 3));

    expect(listPlayedFrequenciesHz(audioEngine)).toEqual([]);
  });

  test('that moves 6 pt over an edge changes only that cell', async () => {
    await renderLaunchpad();
    const edgeX = HEADER_WIDTH + COLUMN_WIDTH;

    await sendStroke({ x: edgeX - 3, y: 10 }, { x: edgeX + 3, y: 10 });

    expect(listCheckedCells()).toEqual([[6, 1]]);
  });
});

describe('a drag across cells', () => {
  test('gives each the new state of the first', async () => {
    await renderLaunchpad({ cells: [[2, 1]] });

    await sendStroke(getCellPoint(2, 1), getCellPoint(2, 3));

    expect(listCheckedCells().map(([, columnNumber]) => columnNumber)).toEqual([1, 2, 3]);
  });

  test('is one undo entry', async () => {
    await renderLaunchpad();
    await sendStroke(getCellPoint(0, 1));
    await sendStroke(getCellPoint(2, 1), getCellPoint(2, 2), getCellPoint(2, 3));

    await pressControl('button', 'Undo');

    expect(listCheckedCells()).toEqual([[0, 1]]);
  });
});

describe('row headers', () => {
  async function holdTwoHeaders() {
    const { audioEngine } = await renderLaunchpad();
    await sendPointerEvent('launchpad', 'down', { id: 0, ...getHeaderPoint(0) });
    await sendPointerEvent('launchpad', 'down', { id: 1, ...getHeaderPoint(4) });
    return audioEngine;
  }

  test('play together while held', async () => {
    const audioEngine = await holdTwoHeaders();

    expect(listPlayedFrequenciesHz(audioEngine)).toEqual([400, expect.closeTo(600)]);
  });

  test('release only the note of the lifted pointer', async () => {
    const audioEngine = await holdTwoHeaders();

    await sendPointerEvent('launchpad', 'up', { id: 1 });

    const [, , secondVoiceId] = audioEngine.listCallArgs('noteOn')[1];
    expect(audioEngine.listCallArgs('noteOff')).toEqual([[secondVoiceId]]);
  });

  test('release every note when the touches are cancelled', async () => {
    const audioEngine = await holdTwoHeaders();

    await sendPointerEvent('launchpad', 'cancel');

    expect(audioEngine.listCallArgs('noteOff')).toHaveLength(2);
  });

  test('edit no cell when their pointer moves onto the grid', async () => {
    await renderLaunchpad();

    await sendStroke(getHeaderPoint(0), getCellPoint(0, 3));

    expect(listCheckedCells()).toEqual([]);
  });
});

test('a screen reader toggles a cell', async () => {
  await renderLaunchpad();

  fireEvent(screen.getByLabelText('Degree 5, column 2'), 'accessibilityTap');

  expect(listCheckedCells()).toEqual([[5, 2]]);
});

test('a hidden column keeps its note through an edit', async () => {
  await renderLaunchpad({ cells: [[0, 11]], launchColumns: 8 });
  await sendStroke(getCellPoint(0, 1));

  await pressControl('radio', '16');

  expect(listCheckedCells()).toContainEqual([0, 12]);
});

test('the playhead wraps at the last column', async () => {
  const { audioEngine } = await renderLaunchpad();
  await pressControl('button', 'Play');

  await emitStepEvent(audioEngine, 10);

  const { transform } = getAnimatedStyle(screen.getByTestId('playhead-bar'));
  expect(transform).toEqual([{ translateX: 2 * COLUMN_WIDTH }]);
});

describe('at 72 degrees by 16 columns', () => {
  function renderLargeLaunchpad() {
    const patternFields = { launchColumns: 16, cells: [[0, 1]] };
    return renderPatternTab('Launchpad', patternFields, { activeScaleId: '72-tet-chromatic' });
  }

  test('a toggle renders one cell', async () => {
    await renderLargeLaunchpad();

    const views = await listRenderedViews(() => sendStroke({ x: 70, y: 415 }));

    const labels = views.map((view) => view.props['aria-label']);
    expect(labels.filter((label) => label?.startsWith('Degree'))).toEqual(['Degree 0, column 1']);
  });

  test('the playhead moves without a render', async () => {
    const { audioEngine } = await renderLargeLaunchpad();
    await pressControl('button', 'Play');

    expect(await listRenderedViews(() => emitStepEvent(audioEngine, 1))).toHaveLength(0);
  });

  test('a tap reaches the top degree after the rail is dragged up', async () => {
    await renderLargeLaunchpad();
    await emitLayoutEvents();
    await sendPointerEvent('scroll-rail', 'down', { y: 0 });

    await sendStroke({ x: 70, y: 5 });

    expect(listCheckedCells()).toEqual([[71, 1]]);
  });
});
