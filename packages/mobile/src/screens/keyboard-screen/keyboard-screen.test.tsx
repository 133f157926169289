import { buildScale } from '@kleisma/core/test-support/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listHeldFrequenciesHz } from '../../../test-support/engine-calls';
import { latchKey, renderKeyboard, sendKeyEvent } from '../../../test-support/keyboard';
import { sendPointerEvent } from '../../../test-support/pointers';
import { emitLayoutEvents, pressControl } from '../../../test-support/render-app';
import { getSlider } from '../../../test-support/sliders';

const FIFTH_LABEL = 'Degree 2, 702.0 cents, octave 0';
const LARGEST_KEYBOARD = { activeScaleId: '72-tet-chromatic', octaveCount: 4 };

function listLitKeys() {
  return screen.queryAllByRole('button', { name: /^Degree /, selected: true });
}

describe('playing', () => {
  test('there is one key for each degree of each chosen octave', async () => {
    await renderKeyboard();

    await pressControl('button', '3 octaves');
    await pressControl('radio', '4 octaves');

    expect(screen.getAllByLabelText(/^Degree /)).toHaveLength(12);
  });

  test('only the pressed key is lit', async () => {
    await renderKeyboard();

    await sendKeyEvent('down', 2);

    expect(listLitKeys().map((key) => key.props['aria-label'])).toEqual([FIFTH_LABEL]);
  });

  test('a key above 20 kHz is disabled', async () => {
    await renderKeyboard({ rootHz: 2000, octaveShift: 3 });

    await sendKeyEvent('down', 2);

    expect(screen.getByLabelText('Degree 2, 702.0 cents, octave +3')).toBeDisabled();
    expect(listLitKeys()).toHaveLength(0);
  });

  test('the octave shift moves the keys by the period', async () => {
    const { audioEngine } = await renderKeyboard({ rootHz: 100 }, buildScale({ period: [3, 1] }));

    await pressControl('button', 'Increase octave shift');
    await sendKeyEvent('down', 0);

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([300]);
  });

  test('glide moves to a second key and back in the chosen time', async () => {
    const { audioEngine } = await renderKeyboard();
    await pressControl('switch', 'Glide');
    fireEvent(getSlider('Glide time'), 'valueChange', 400);

    await sendKeyEvent('down', 0);
    await sendKeyEvent('down', 2, 1);
    await sendKeyEvent('up', 2, 1);

    const [[, , voiceId]] = audioEngine.listCallArgs('noteOn');
    expect(audioEngine.listCallArgs('glideTo')).toEqual([
      [voiceId, expect.closeTo(300), 400],
      [voiceId, 200, 400],
    ]);
  });

  test('a screen reader plays a key once and releases it', async () => {
    const { audioEngine } = await renderKeyboard();

    fireEvent(screen.getByLabelText(FIFTH_LABEL), 'accessibilityTap');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(audioEngine.listCallArgs('noteOn')).toEqual([
      [expect.closeTo(300), 100, expect.any(String)],
    ]);
    expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
  });
});

test('cancelled touches fail the gesture only on iOS, which would leave it active', async () => {
  await renderKeyboard();
  await sendPointerEvent('keys', 'down');

  const stateManager = await sendPointerEvent('keys', 'cancel');

  expect(stateManager.fail).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
});

describe('a pressed key', () => {
  test.each([
    ['the touch is cancelled', () => sendKeyEvent('cancel', 1)],
    ['the tab changes', () => pressControl('tab', 'Library')],
    ['a sheet opens', () => pressControl('button', /^Root, /)],
    ['glide is switched on', () => pressControl('switch', 'Glide')],
  ])('is released when %s', async (_description, interruptNote) => {
    const { audioEngine } = await renderKeyboard();
    await sendKeyEvent('down', 1);
    expect(listHeldFrequenciesHz(audioEngine)).toEqual([250]);

    await interruptNote();

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
  });

  test.each([
    ['radio', 'Organ'],
    ['button', 'Increase octave shift'],
    ['button', 'FX'],
  ])('is released on lift after the %s "%s" was pressed in mid-note', async (role, name) => {
    const { audioEngine } = await renderKeyboard();
    await sendKeyEvent('down', 1);
    await pressControl(role, name);
    expect(listHeldFrequenciesHz(audioEngine)).toEqual([250]);

    await sendKeyEvent('up', 1);

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
  });
});

describe('a latched key', () => {
  test.each([
    ['button', 'FX'],
    ['button', 'Root, 200.00 Hz'],
    ['tab', 'Library'],
  ])('keeps sounding after the %s "%s" is pressed', async (role, name) => {
    const { audioEngine } = await renderKeyboard();
    await latchKey(1);

    await pressControl(role, name);

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([250]);
  });

  test.each([
    ['switch', 'Hold'],
    ['button', 'Stop'],
  ])('is released by the %s "%s"', async (role, name) => {
    const { audioEngine } = await renderKeyboard();
    await latchKey(1);

    await pressControl(role, name);

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('is released when the octave shift moves it off the keyboard', async () => {
    const { audioEngine } = await renderKeyboard();
    await latchKey(1);

    await pressControl('button', 'Increase octave shift');
    await pressControl('button', 'Increase octave shift');

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([]);
  });

  test('is no longer lit after an interruption', async () => {
    const { audioEngine } = await renderKeyboard();
    await latchKey(1);

    act(() => audioEngine.emitEvent({ type: 'interrupted', reason: 'audioSession' }));

    expect(listLitKeys()).toHaveLength(0);
  });

  test('is no longer lit after its voice is stolen on another tab', async () => {
    const { audioEngine } = await renderKeyboard();
    await latchKey(1);
    const [[, , voiceId]] = audioEngine.listCallArgs('noteOn');
    await pressControl('tab', 'Library');

    act(() => audioEngine.emitEvent({ type: 'voiceStolen', voiceId }));
    await pressControl('tab', 'Keyboard');

    expect(listLitKeys()).toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('the rail', () => {
  test('is absent while every key fits', async () => {
    await renderKeyboard();

    expect(screen.queryByLabelText('Scroll keys')).not.toBeOnTheScreen();
  });

  test('scrolls to the highest band when dragged to the top', async () => {
    const { audioEngine } = await renderKeyboard(LARGEST_KEYBOARD);
    await emitLayoutEvents();

    await sendPointerEvent('scroll-rail', 'down', { y: 250 });
    await sendPointerEvent('scroll-rail', 'move', { y: -20 });
    await sendPointerEvent('keys', 'down', { x: 5, y: 5 });

    expect(listHeldFrequenciesHz(audioEngine)).toEqual([800]);
  });

  test('scrolls by a page for a screen reader', async () => {
    await renderKeyboard(LARGEST_KEYBOARD);
    const rail = screen.getByLabelText('Scroll keys');

    fireEvent(rail, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(rail).toHaveAccessibilityValue({ text: 'Rows 9 to 18 of 36' });
  });
});
