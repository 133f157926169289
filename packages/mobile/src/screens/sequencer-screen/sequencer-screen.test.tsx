import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { emitStepEvent, renderPatternTab } from '../../../test-support/pattern-tabs';
import { pressControl } from '../../../test-support/render-app';
import { listRenderedViews } from '../../../test-support/rendered-views';

function renderSequencer(patternFields?) {
  return renderPatternTab('Sequencer', patternFields);
}

function getStepCell(stepNumber) {
  return screen.getByLabelText(new RegExp(`^Step ${stepNumber},`));
}

async function longPressStep(stepNumber) {
  await act(async () => fireEvent(getStepCell(stepNumber), 'longPress'));
}

function listHighlightedStepNumbers() {
  return screen
    .getAllByTestId('sounding-step', { includeHiddenElements: true })
    .flatMap((view, stepIndex) => (getAnimatedStyle(view).opacity === 1 ? [stepIndex + 1] : []));
}

test('a new pattern shows 32 steps that are off', async () => {
  await renderSequencer();

  expect(screen.getAllByLabelText(/^Step \d+, off$/)).toHaveLength(32);
});

test('a long press toggles a step', async () => {
  await renderSequencer();

  await longPressStep(5);

  expect(getStepCell(5)).toHaveAccessibleName(
    'Step 5, degree 0, 0.0 cents, octave 0, velocity 100',
  );
});

test('toggling a step renders no other step', async () => {
  await renderSequencer({ notes: [0, 1] });

  const views = await listRenderedViews(() => longPressStep(5));

  const labels = views.map((view) => view.props.accessibilityLabel);
  expect(labels.filter((label) => /^Step \d/.test(label))).toEqual([
    expect.stringMatching(/^Step 5,/),
  ]);
});

test('a step beyond the scale is described as silent', async () => {
  await renderSequencer({ notes: [7] });

  expect(getStepCell(1)).toHaveAccessibleName('Step 1, silent: degree 7 is not in this scale');
});

test.each(['Undo', 'Redo'])('%s is disabled before the first edit', async (name) => {
  await renderSequencer();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('Undo reverts a change of mode', async () => {
  await renderSequencer();
  await pressControl('radio', 'Reverse');

  await pressControl('button', 'Undo');

  expect(screen.getByRole('radio', { name: 'Forward' })).toBeChecked();
});

test('a step tool can be repeated without reopening its sheet', async () => {
  await renderSequencer({ notes: [3] });
  await pressControl('button', 'Step tools');

  await pressControl('button', 'Shift right');
  await pressControl('button', 'Shift right');
  await pressControl('button', 'Close');

  expect(getStepCell(3)).toHaveAccessibleName(/degree 3/);
});

test('a step tool that would change nothing is disabled', async () => {
  await renderSequencer();

  await pressControl('button', 'Step tools');

  expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
});

describe('the re-bind notice', () => {
  test.each([
    ['Septimal', '“Septimal” was deleted. This pattern now plays in Maqam Rast.'],
    [null, 'This pattern’s scale is missing. It now plays in Maqam Rast.'],
  ])('is worded for the scale name %p', async (deletedScaleName, expectedMessage) => {
    await renderSequencer({ rebindNotice: { deletedScaleName } });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is gone after it is dismissed on the Launchpad', async () => {
    await renderPatternTab('Launchpad', { rebindNotice: { deletedScaleName: 'Septimal' } });

    await pressControl('button', 'Dismiss');
    await pressControl('tab', 'Sequencer');

    expect(screen.queryByText(/was deleted/)).toBeNull();
  });
});

describe('during playback', () => {
  async function renderPlayingSequencer(patternFields = { notes: [0] }) {
    const { audioEngine } = await renderSequencer(patternFields);
    await pressControl('button', 'Play');
    return audioEngine;
  }

  test('a chosen step length updates the playing sequence', async () => {
    const audioEngine = await renderPlayingSequencer();

    await pressControl('button', 'Step length, 1/16');
    await pressControl('radio', /^1\/8T/);

    expect(audioEngine.listCallArgs('updateSequence')).toMatchObject([[{ stepLength: '1/8T' }]]);
  });

  test('choosing Random again gives the playing sequence a new order', async () => {
    const audioEngine = await renderPlayingSequencer({ mode: 'random', randomSeed: 1 });

    await pressControl('radio', 'Random');

    const [[sequence]] = audioEngine.listCallArgs('updateSequence');
    expect(sequence.randomSeed).not.toBe(1);
  });

  test('the highlight follows the play order', async () => {
    const audioEngine = await renderPlayingSequencer({ mode: 'pingpong', stepCount: 4 });

    await emitStepEvent(audioEngine, 4);

    expect(listHighlightedStepNumbers()).toEqual([3]);
  });

  test('the highlight follows a change of mode from the next step', async () => {
    const audioEngine = await renderPlayingSequencer({ stepCount: 4 });
    await emitStepEvent(audioEngine, 0);

    await pressControl('radio', 'Reverse');
    await emitStepEvent(audioEngine, 1);

    expect(listHighlightedStepNumbers()).toEqual([3]);
  });

  test('the playhead moves without a render', async () => {
    const audioEngine = await renderPlayingSequencer();

    expect(await listRenderedViews(() => emitStepEvent(audioEngine, 1))).toHaveLength(0);
  });

  test('a step event that arrives after Stop highlights no step', async () => {
    const audioEngine = await renderPlayingSequencer();
    await emitStepEvent(audioEngine, 0);

    await pressControl('button', 'Stop');
    await emitStepEvent(audioEngine, 1);

    expect(listHighlightedStepNumbers()).toEqual([]);
  });

  test('an empty pattern shows how to add a note', async () => {
    await renderPlayingSequencer({ notes: [] });

    expect(screen.getByText(/^No notes to play/)).toBeOnTheScreen();
  });

  test('a pattern with only grid notes is not reported as empty', async () => {
    await renderPlayingSequencer({ cells: [[0, 0]] });

    expect(screen.queryByText(/^No notes to play/)).toBeNull();
  });
});
