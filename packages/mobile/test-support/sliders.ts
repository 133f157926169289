import Slider from '@react-native-community/slider';
import { screen, within } from '@testing-library/react-native';

/** Returns the platform slider, which is hidden from screen readers, of the control `label`. */
export function getSlider(label) {
  return within(screen.getByRole('adjustable', { name: label })).UNSAFE_getByType(Slider);
}
