import { getSoundingSurfaceStyle } from '../../components/pattern/sounding-style';
import { getPitchColor, getPitchTextColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';
import { COLORS } from '../../theme/tokens';
import type { StepAppearance } from './step-face';

const INACTIVE_SURFACE_STYLE = { borderColor: COLORS.divider };

/**
 * An active step is filled and an inactive step is outlined. `cents` is `undefined` for a step that
 * is off or beyond the scale, which is grey.
 */
export function getRestingAppearance(cents: number | undefined, isActive: boolean): StepAppearance {
  if (cents === undefined) {
    return {
      surfaceStyle: isActive
        ? { backgroundColor: COLORS.controlBackground }
        : INACTIVE_SURFACE_STYLE,
      numberColor: 'captionText',
      degreeColor: COLORS.captionText,
      velocityColor: COLORS.track,
    };
  }
  const backgroundColor = getPitchColor(cents, RESTING_PITCH_OPACITY);
  return {
    surfaceStyle: isActive ? { backgroundColor } : INACTIVE_SURFACE_STYLE,
    numberColor: 'detailText',
    degreeColor: getPitchTextColor(cents),
    velocityColor: isActive ? getPitchColor(cents) : COLORS.track,
  };
}

export function getSoundingAppearance(cents: number | undefined): StepAppearance {
  if (cents === undefined) {
    return {
      surfaceStyle: { backgroundColor: COLORS.track },
      numberColor: 'bodyText',
      degreeColor: COLORS.bodyText,
      velocityColor: COLORS.captionText,
    };
  }
  return {
    surfaceStyle: getSoundingSurfaceStyle(cents),
    numberColor: 'onAccent',
    degreeColor: COLORS.onAccent,
    velocityColor: COLORS.onAccent,
  };
}
