import { fireEvent, render, screen } from '@testing-library/react-native';

import { getSlider } from '../../test-support/sliders';
import { AccessibleSlider } from './accessible-slider';

function renderSlider(props?) {
  const handlers = { onChange: jest.fn(), onSlidingComplete: jest.fn() };
  render(
    <AccessibleSlider
      label="Tempo"
      value={120}
      valueText="120 BPM"
      range={{ min: 40, max: 240 }}
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

function sendAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a screen reader gets the label and the value text', () => {
  renderSlider();

  expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '120 BPM' });
});

test.each([
  ['increment', 120, 130],
  ['decrement', 120, 110],
  ['increment', 235, 240],
])('%s moves %i to %i', (actionName, value, expectedValue) => {
  const { onChange } = renderSlider({ value });

  sendAction(actionName);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('an adjustment completes like a drag', () => {
  const { onSlidingComplete } = renderSlider();

  sendAction('increment');

  expect(onSlidingComplete).toHaveBeenCalledWith(130);
});

test('a disabled slider ignores adjustments', () => {
  const { onChange } = renderSlider({ disabled: true });

  sendAction('increment');

  expect(onChange).not.toHaveBeenCalled();
});

test('a fractional native value is rounded', () => {
  const { onChange } = renderSlider();

  fireEvent(getSlider('Tempo'), 'valueChange', 99.99999);

  expect(onChange).toHaveBeenCalledWith(100);
});
