import {
  DEGREE_COUNT_RANGE,
  FIRST_HARMONIC_RANGE,
  GENERATOR_DIVISION_COUNT_RANGE,
  getGeneratorStepCountRange,
  getSegmentNoteCountRange,
  PRODUCT_SET_FACTORS,
} from '@kleisma/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressControl, renderApp } from '../../../test-support/render-app';
import { getSlider } from '../../../test-support/sliders';
import { createTestServices } from '../../../test-support/test-services';

async function openFamily(familyName, storedData?) {
  const services = await renderApp(createTestServices(storedData));
  await pressControl('tab', 'Library');
  await pressControl('button', /^Explore tunings/);
  await pressControl('radio', familyName);
  return services;
}

function getSliderRange(label) {
  const { minimumValue, maximumValue } = getSlider(label).props;
  return { min: minimumValue, max: maximumValue };
}

function moveSlider(label, value) {
  fireEvent(getSlider(label), 'valueChange', value);
}

function expectTitle(title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

describe('the controls offer the choices that the pitch-set count enumerates', () => {
  test('equal divisions', async () => {
    await openFamily('Equal');

    expect(getSliderRange('Divisions')).toEqual(DEGREE_COUNT_RANGE);
  });

  test('step generators', async () => {
    await openFamily('MOS');

    await pressControl('button', 'Use steps');

    expect(getSliderRange('Steps in the octave')).toEqual(GENERATOR_DIVISION_COUNT_RANGE);
    expect(getSliderRange('Generator steps')).toEqual(getGeneratorStepCountRange(31));
  });

  test('harmonic segments', async () => {
    await openFamily('Harmonics');

    await pressControl('switch', 'Span one octave');

    expect(getSliderRange('First harmonic')).toEqual(FIRST_HARMONIC_RANGE);
    expect(getSliderRange('Notes')).toEqual(getSegmentNoteCountRange(8));
  });

  test('product set factors', async () => {
    await openFamily('Products');

    expect(screen.getAllByRole('checkbox')).toHaveLength(PRODUCT_SET_FACTORS.length);
  });
});

test('a typed period is divided', async () => {
  await openFamily('Equal');
  await pressControl('radio', 'Other');

  fireEvent.changeText(screen.getByLabelText('Ratio or cents'), '7/3');

  expectTitle('19-ED7/3');
});

test('a typed generator lists its valid sizes', async () => {
  await openFamily('MOS');

  fireEvent.changeText(screen.getByLabelText('Generator in cents'), '700,0');

  const sizeChips = within(screen.getByLabelText('Notes')).getAllByRole('radio');
  expect(sizeChips.map((chip) => chip.props.accessibilityLabel).join(' ')).toBe('2 3 5 7 12');
});

test('a generator out of range shows the range and keeps the tuning', async () => {
  await openFamily('MOS');

  fireEvent.changeText(screen.getByLabelText('Generator in cents'), '1200');

  expect(screen.getByText('Enter cents from 10 to 1190')).toBeOnTheScreen();
  expectTitle('Meantone[7]');
});

test('a sweep through coarse divisions returns to the same generator', async () => {
  await openFamily('MOS');
  await pressControl('button', 'Use steps');

  for (const divisionCount of [8, 6, 5, 31]) moveSlider('Steps in the octave', divisionCount);

  expectTitle('5L 2s (18\\31)');
});

test('a family keeps its values while another is shown', async () => {
  await openFamily('Equal');
  moveSlider('Divisions', 17);

  await pressControl('radio', 'Harmonics');
  await pressControl('radio', 'Equal');

  expectTitle('17-EDO');
});

test('removing a factor from a hexany explains why it stays', async () => {
  await openFamily('Products');

  await pressControl('checkbox', 'Factor 7');

  expect(screen.getByText(/^A set needs four factors/)).toBeOnTheScreen();
});

test('Surprise me replaces the tuning', async () => {
  await openFamily('Equal');

  await pressControl('button', 'Surprise me');

  expect(screen.queryByRole('heading', { name: '19-EDO' })).toBeNull();
});

test('changing a control stops the preview', async () => {
  const { audioEngine } = await openFamily('Equal');
  act(() => audioEngine.emitEvent({ type: 'ready' }));
  await pressControl('button', 'Preview');

  moveSlider('Divisions', 17);

  expect(audioEngine.listCallArgs('stopPreview')).toHaveLength(1);
});

test('saving and activating the same pitches from two families adds one scale', async () => {
  await openFamily('Equal');
  moveSlider('Divisions', 22);
  await pressControl('button', 'Save');
  await pressControl('radio', 'MOS');
  await pressControl('radio', 'Porcupine');
  await pressControl('radio', '22');
  await pressControl('button', 'Activate');

  await pressControl('button', 'Back');
  await pressControl('radio', 'My Scales');

  expect(screen.getAllByRole('button', { name: /^22-EDO.*22 notes/ })).toHaveLength(1);
});

test('Use Auto ends the snapping of the keys to a manual tuning', async () => {
  await openFamily('Equal', { settings: { tuningMode: 'manual', manualTuningId: '12tet' } });
  expect(screen.getByLabelText(/^Degree 1, 100.0 cents/)).toBeOnTheScreen();

  await pressControl('button', /Use Auto/);

  expect(screen.getByLabelText(/^Degree 1, 63.2 cents/)).toBeOnTheScreen();
});

test('the system keyboard takes the space of the keys and buttons', async () => {
  await openFamily('MOS');
  const event = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', event);
    DeviceEventEmitter.emit('keyboardDidShow', event);
  });

  expect(screen.queryByRole('button', { name: 'Activate' })).toBeNull();
});
