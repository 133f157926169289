import { convertRatioToCents, listIndices } from '@kleisma/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { getPitchColor, getPitchTextColor } from '../../../theme/pitch-color';
import { COLORS } from '../../../theme/tokens';
import { CENTER_X, DRAWING_WIDTH, Label, PitchDot } from './shapes';

/** The waves are in phase at both of these positions. */
const START_X = 80;
const END_X = 240;
const AMPLITUDE = 15;
const SAMPLE_SPACING = 2;

const WAVES = [
  { nameKey: 'fifth', cents: convertRatioToCents(3, 2), cycleCount: 3, y: 49, labelY: 19 },
  { nameKey: 'root', cents: 0, cycleCount: 2, y: 91, labelY: 121 },
] as const;

function createWavePath(wave: (typeof WAVES)[number], leftX: number, rightX: number): string {
  const points = listIndices((rightX - leftX) / SAMPLE_SPACING + 1).map((sampleIndex) => {
    const x = leftX + sampleIndex * SAMPLE_SPACING;
    const phase = (2 * Math.PI * wave.cycleCount * (x - START_X)) / (END_X - START_X);
    return `${x} ${(wave.y - AMPLITUDE * Math.sin(phase)).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

export function RatiosDrawing(): ReactElement {
  const { t } = useTranslation('guide', { keyPrefix: 'drawings' });
  return (
    <>
      <Rect
        x={START_X}
        y={5}
        width={END_X - START_X}
        height={130}
        rx={10}
        fill={COLORS.panelBackground}
        stroke={COLORS.track}
      />
      {WAVES.map((wave) => (
        <Fragment key={wave.nameKey}>
          <Path
            d={createWavePath(wave, 10, DRAWING_WIDTH - 10)}
            fill="none"
            stroke={getPitchColor(wave.cents, 0.28)}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path
            d={createWavePath(wave, START_X, END_X)}
            fill="none"
            stroke={getPitchColor(wave.cents)}
            strokeWidth={2.5}
          />
          <PitchDot x={START_X} y={wave.y} cents={wave.cents} radius={4} />
          <PitchDot x={END_X} y={wave.y} cents={wave.cents} radius={4} />
          <Label
            x={CENTER_X}
            y={wave.labelY}
            text={t(wave.nameKey)}
            color={getPitchTextColor(wave.cents)}
          />
        </Fragment>
      ))}
    </>
  );
}
