import { buildScale } from '@kleisma/core/test-support/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { chooseScaleAction, openUserScale } from '../../../test-support/library';
import { pressControl, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';
import { getPitchColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';

/** Opens the detail screen of 1/1, 5/4, for which Auto selects 22-TET. */
async function openScaleDetail({ scaleFields = {}, settings = {} } = {}) {
  const scale = buildScale({ id: 'third', name: 'Third', pitches: [[5, 4]], ...scaleFields });
  const services = await renderApp(createTestServices({ scales: [scale], settings }));
  await openUserScale(scale.name);
  return services;
}

async function openMaqamRast() {
  await renderApp();
  await pressControl('tab', 'Library');
  await pressControl('button', /^Maqam Rast, Arabic maqam/);
}

test('Activate shows the scale in the header', async () => {
  await openScaleDetail();

  await pressControl('button', 'Activate');

  expect(screen.getByLabelText(/^Third, 22-TET · Auto · within 4.5¢/)).toBeOnTheScreen();
});

test('a degree row names the nearest note and its offset', async () => {
  await openScaleDetail({ scaleFields: { isFixedTuning: true } });

  expect(
    screen.getByLabelText('Play degree 1: 5/4, sounds at 386.3 cents, E −14¢'),
  ).toBeOnTheScreen();
});

test('"Play exactly as written" makes a degree sound at its ratio', async () => {
  const { audioEngine } = await openScaleDetail({ settings: { rootHz: 400 } });

  await pressControl('button', 'Play exactly as written');
  await pressControl('button', /^Play degree 1/);

  expect(audioEngine.listCallArgs('noteOn')[0][0]).toBeCloseTo(500, 9);
});

test('the reference pitch of an imported scale can become the root', async () => {
  const { audioEngine } = await openScaleDetail({ scaleFields: { referenceRootHz: 432 } });

  await pressControl('button', 'Use 432.00 Hz as the root');
  await pressControl('button', /^Play degree 0/);

  expect(audioEngine.listCallArgs('noteOn')[0][0]).toBe(432);
});

test('the row of the sounding degree is lit during a preview', async () => {
  const { audioEngine } = await openScaleDetail({ scaleFields: { isFixedTuning: true } });
  await pressControl('button', 'Preview');

  act(() => audioEngine.emitEvent({ type: 'previewNote', previewId: 'third', noteIndex: 1 }));

  expect(screen.getByLabelText(/^Play degree 1/)).toHaveStyle({
    backgroundColor: getPitchColor(386.3, RESTING_PITCH_OPACITY),
  });
});

test('a degree row shows the step from the degree below', async () => {
  await openScaleDetail({ scaleFields: { isFixedTuning: true } });

  expect(screen.getByLabelText(/^Play the top note/)).toHaveTextContent(/813\.7/);
});

test.each([
  ['12-TET', /up to 13\.7¢/],
  ['53-TET', /up to 1\.4¢/],
  ['Just intonation', /no change/],
])('the picker shows the largest error of %s for this scale', async (name, expectedText) => {
  await openScaleDetail();

  await pressControl('button', 'Tuning');

  expect(screen.getByRole('radio', { name })).toHaveTextContent(expectedText);
});

test('choosing Auto in the picker ends a manual override', async () => {
  await openScaleDetail({ settings: { tuningMode: 'manual', manualTuningId: '12tet' } });

  await pressControl('button', 'Tuning');
  await pressControl('radio', 'Auto');

  expect(screen.getByText('31-TET · Auto · within 9.7¢')).toBeOnTheScreen();
});

test('a tuning chosen in the picker applies to the active scale too', async () => {
  await openScaleDetail();
  await pressControl('button', 'Tuning');

  await pressControl('radio', '12-TET');

  expect(screen.getByText('12-TET · Manual · within 50.0¢')).toBeOnTheScreen();
});

test('Rename changes the heading', async () => {
  await openScaleDetail();
  await chooseScaleAction('Rename');

  fireEvent.changeText(screen.getByLabelText('Name'), '  Pure third ');
  await pressControl('button', 'Save');

  expect(screen.getByRole('heading', { name: 'Pure third' })).toBeOnTheScreen();
});

describe('closing Rename after typing a name', () => {
  beforeEach(async () => {
    await openScaleDetail();
    await chooseScaleAction('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Pure third');
    await pressControl('button', 'Close');
  });

  test('asks first', () => {
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close'])('returns to the typed name on "%s"', async (buttonName) => {
    await pressControl('button', buttonName);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pure third');
  });

  test('keeps the stored name on "Discard"', async () => {
    await pressControl('button', 'Discard');

    expect(screen.getByRole('heading', { name: 'Third' })).toBeOnTheScreen();
  });
});

test('a double press on Back leaves only this screen', async () => {
  await openScaleDetail();
  const backButton = screen.getByRole('button', { name: 'Back' });

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('Duplicate shows the copy in My Scales', async () => {
  await openScaleDetail();

  await chooseScaleAction('Duplicate');

  expect(screen.getByRole('button', { name: /^Third copy, 2 notes/ })).toBeOnTheScreen();
});

test('cancelling Delete keeps the scale', async () => {
  await openScaleDetail();
  await chooseScaleAction('Delete');

  await pressControl('button', 'Cancel');

  expect(screen.getByRole('heading', { name: 'Third' })).toBeOnTheScreen();
});

test('a mode is saved to My Scales under its starting degree', async () => {
  await openScaleDetail();

  await pressControl('button', 'Save as new scale');

  expect(screen.getByRole('button', { name: /^Third from 1, 2 notes/ })).toBeOnTheScreen();
});

test('the menu of a built-in scale has no action that would change it', async () => {
  await openMaqamRast();

  await pressControl('button', 'More actions');

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Rename|Edit pitches|Delete)$/)).toBeNull();
});

test('five similar scales are listed with their distance', async () => {
  await openMaqamRast();

  expect(screen.getAllByRole('button', { name: /(¢ apart|same pitches)$/ })).toHaveLength(5);
});
