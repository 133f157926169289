import type { ScaleKey } from '@kleisma/core';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatCents } from '../../formatting/numbers';
import { useIsKeySounding } from '../../hooks/use-live-notes';
import type { LiveNotes } from '../../stores/live-notes';
import { getPitchColor } from '../../theme/pitch-color';
import { getActivationProps } from '../accessibility-props';
import { getKeySurfaceStyle, getKeyVariant, STATE_STYLES } from './key-styles';

/** In a narrower cell, four-digit cents with a decimal run into the next key's. */
const MIN_DECIMAL_CELL_WIDTH = 35;

interface PitchKeyProps {
  scaleKey: ScaleKey;
  isPlayable: boolean;
  cents: number;
  /** The accessible name. */
  label: string;
  /** Names the band on its first key. */
  noteName: string | null;
  cellWidth: number;
  cellHeight: number;
  liveNotes: LiveNotes;
}

/** One key. The key's size determines its text size, so it uses Text in place of AppText. */
export function PitchKey({
  scaleKey,
  isPlayable,
  cents,
  label,
  noteName,
  cellWidth,
  cellHeight,
  liveNotes,
}: PitchKeyProps): ReactElement {
  const isSounding = useIsKeySounding(liveNotes, scaleKey);
  const { styles, isTall, maxFontScale } = getKeyVariant(cellWidth, cellHeight);
  const degreeStyle = [styles.degree, isSounding && STATE_STYLES.soundingText];
  const captionStyle = [styles.caption, isSounding && STATE_STYLES.soundingText];

  return (
    <View
      role="button"
      aria-label={label}
      aria-disabled={!isPlayable}
      accessibilityState={{ selected: isSounding }}
      style={[
        styles.key,
        getKeySurfaceStyle(cents, cellWidth, cellHeight, isSounding),
        !isPlayable && STATE_STYLES.unplayableKey,
      ]}
      {...getActivationProps(() => liveNotes.tapKey(scaleKey))}
    >
      {noteName !== null && isTall && (
        <Text maxFontSizeMultiplier={maxFontScale} style={[captionStyle, styles.topCaption]}>
          {noteName}
        </Text>
      )}
      <Text maxFontSizeMultiplier={maxFontScale} numberOfLines={1} style={degreeStyle}>
        {scaleKey.degreeIndex}
        {noteName !== null && !isTall && <Text style={captionStyle}> {noteName}</Text>}
      </Text>
      <Text maxFontSizeMultiplier={maxFontScale} numberOfLines={1} style={captionStyle}>
        {cellWidth < MIN_DECIMAL_CELL_WIDTH && cents >= 1000
          ? Math.round(cents)
          : formatCents(cents)}
      </Text>
      <View style={[styles.colorBar, { backgroundColor: getPitchColor(cents) }]} />
    </View>
  );
}
