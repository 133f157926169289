import type { LaunchpadLayout } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getActivationProps } from '../../components/accessibility-props';
import { AppText } from '../../components/app-text';
import { getSoundingSurfaceStyle } from '../../components/pattern/sounding-style';
import { formatCents } from '../../formatting/numbers';
import { useIsKeySounding } from '../../hooks/use-live-notes';
import type { LiveNotes } from '../../stores/live-notes';
import { getPitchColor, getPitchTextColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';
import { COLORS, TEXT_SIZES } from '../../theme/tokens';
import { getCellShapeStyle } from './cell-shape';

interface RowHeaderProps {
  degreeIndex: number;
  cents: number;
  layout: LaunchpadLayout;
  liveNotes: LiveNotes;
}

export const RowHeader = memo(function RowHeader({
  degreeIndex,
  cents,
  layout,
  liveNotes,
}: RowHeaderProps): ReactElement {
  const { t } = useTranslation('patterns');
  const scaleKey = { degreeIndex, octaveOffset: 0 };
  const isSounding = useIsKeySounding(liveNotes, scaleKey);
  const surfaceStyle = isSounding
    ? getSoundingSurfaceStyle(cents)
    : { backgroundColor: getPitchColor(cents, RESTING_PITCH_OPACITY) };
  const degreeColor = isSounding ? COLORS.onAccent : getPitchTextColor(cents);
  const centsColor = isSounding ? COLORS.onAccent : COLORS.detailText;
  // An inline header has no room for the system's text scale.
  const fixedSizeStyle = !layout.isHeaderStacked && TEXT_SIZES.caption;

  return (
    <View
      role="button"
      aria-label={t('degreeLabel', { degree: degreeIndex, cents: formatCents(cents) })}
      accessibilityState={{ selected: isSounding }}
      className={`items-center border border-transparent ${layout.isHeaderStacked ? 'justify-center' : 'flex-row justify-between px-1'}`}
      style={[getCellShapeStyle(layout), surfaceStyle]}
      {...getActivationProps(() => liveNotes.tapKey(scaleKey))}
    >
      <AppText
        weight="semibold"
        allowFontScaling={layout.isHeaderStacked}
        style={[fixedSizeStyle, { color: degreeColor }]}
      >
        {degreeIndex}
      </AppText>
      <AppText
        size="caption"
        allowFontScaling={layout.isHeaderStacked}
        style={[fixedSizeStyle, { color: centsColor }]}
      >
        {formatCents(cents)}
      </AppText>
    </View>
  );
});
