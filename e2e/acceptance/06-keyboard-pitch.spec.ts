import { getButton, getControl, openTab } from '../support/app';
import { getKey, typeRoot } from '../support/keyboard';
import { activateBuiltInScale } from '../support/library';
import { openKeyboard } from '../support/open-keyboard';
import { expect, test } from '../support/test';
import { createTouchscreen, getElementPoint } from '../support/touch';

test('acceptance check 6: degree 1 of 31-TET above 440 Hz sounds at 449.9 Hz', async ({ page }) => {
  const probe = await openKeyboard(page);
  await activateBuiltInScale(page, '31-TET chromatic');
  await openTab(page, 'Keyboard');
  await getControl(page, 'radio', 'Sine').tap();
  await typeRoot(page, '440');
  await getButton(page, 'Done').tap();
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([await getElementPoint(getKey(page, 1))]);

  // The phase of the tone drifts until the default reverb has built up.
  const measurePitchHz = async () => (await probe.measureSound()).frequencyHz;
  await expect.poll(measurePitchHz).toBeCloseTo(449.95, 1);
});
