import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPitchColor } from '../theme/pitch-color';

/** A circle in the colour of a pitch. `size` is its diameter. */
export function PitchDot({ cents, size }: { cents: number; size: number }): ReactElement {
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: getPitchColor(cents) }}
    />
  );
}
