import fc from 'fast-check';

import { DEFAULT_FX } from '../settings/default-fx';
import { FX_RANGES } from '../settings/settings-constants';
import { settingsSchema } from '../settings/settings-schema';
import { convertFractionToFxValue, convertFxValueToFraction, getReverbRoomId } from './fx-pads';

const PARAMETERS = Object.keys(FX_RANGES);
const parameterArbitrary = fc.constantFrom(...PARAMETERS);
const fractionArbitrary = fc.integer({ min: -200, max: 1200 }).map((permille) => permille / 1000);

test.each(PARAMETERS)('the axis of %s spans its range', (parameter) => {
  const [min, max] = [0, 1].map((fraction) => convertFractionToFxValue(parameter, fraction));

  expect({ min, max }).toEqual(FX_RANGES[parameter]);
});

test.each([
  ['cutoffHz', 1200],
  ['delayMs', 173],
])('the middle of the %s axis is the geometric mean, %i', (parameter, expectedValue) => {
  expect(convertFractionToFxValue(parameter, 0.5)).toBe(expectedValue);
});

test('the feedback axis is linear', () => {
  expect(convertFractionToFxValue('delayFeedback', 0.5)).toBe(0.45);
});

test('every position, outside the pad too, gives a value that can be stored', () => {
  fc.assert(
    fc.property(parameterArbitrary, fractionArbitrary, (parameter, fraction) => {
      const fx = { ...DEFAULT_FX, [parameter]: convertFractionToFxValue(parameter, fraction) };

      expect(settingsSchema.shape.fx.safeParse(fx).success).toBe(true);
    }),
  );
});

test('converting a value to its position and back keeps the value', () => {
  fc.assert(
    fc.property(parameterArbitrary, fractionArbitrary, (parameter, fraction) => {
      const value = convertFractionToFxValue(parameter, fraction);
      const valueFraction = convertFxValueToFraction(parameter, value);

      expect(convertFractionToFxValue(parameter, valueFraction)).toBe(value);
    }),
  );
});

test('the reverb size runs from a small room to a cathedral', () => {
  expect([0, 0.5, 1].map(getReverbRoomId)).toEqual(['smallRoom', 'hall', 'cathedral']);
});
