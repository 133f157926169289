import { buildDraft } from '@kleisma/core/test-support/galaxy';
import { fireEvent, screen } from '@testing-library/react-native';

import { listHeldFrequenciesHz } from '../../../test-support/engine-calls';
import { listTrayDegrees, renderGalaxy, tapDot } from '../../../test-support/galaxy';
import { pressControl } from '../../../test-support/render-app';

function listRowRatios() {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel.split(',')[0]);
}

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
