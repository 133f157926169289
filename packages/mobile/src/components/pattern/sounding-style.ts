import type { ViewStyle } from 'react-native';

import { getPitchColor } from '../../theme/pitch-color';
import { COLORS } from '../../theme/tokens';

const GLOW_OPACITY = 0.55;

/** Returns the surface of a step or grid cell whose note is sounding. */
export function getSoundingSurfaceStyle(cents: number): ViewStyle {
  return {
    backgroundColor: getPitchColor(cents),
    borderColor: COLORS.accent,
    borderWidth: 1,
    boxShadow: `0 0 0 1px ${COLORS.accent}, 0 0 16px ${getPitchColor(cents, GLOW_OPACITY)}`,
  };
}
