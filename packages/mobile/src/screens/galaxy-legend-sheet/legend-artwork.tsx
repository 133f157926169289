import { getFieldPosition, listIndices, SEMITONE_CENTS } from '@kleisma/core';
import type { ReactElement } from 'react';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { getPitchColor } from '../../theme/pitch-color';
import { COLORS } from '../../theme/tokens';

const RING_PROPS = { fill: 'none', stroke: COLORS.accent, strokeWidth: 1.5 };

export const LEGEND_TOPICS = ['size', 'color', 'ring', 'marker'] as const;

type LegendTopic = (typeof LEGEND_TOPICS)[number];

const SHAPES: Record<LegendTopic, ReactElement | ReactElement[]> = {
  size: (
    <>
      <Circle cx={-11} r={11} fill={getPitchColor(702)} />
      <Circle cx={8} r={6} fill={getPitchColor(551)} />
      <Circle cx={19} r={3} fill={getPitchColor(418)} />
    </>
  ),
  color: listIndices(12).map((semitoneIndex) => {
    const cents = semitoneIndex * SEMITONE_CENTS;
    const { x, y } = getFieldPosition(cents, 17);
    return <Circle key={cents} cx={x} cy={y} r={3.2} fill={getPitchColor(cents)} />;
  }),
  ring: (
    <>
      <Circle r={11} fill={getPitchColor(969)} />
      <Circle r={14.5} {...RING_PROPS} />
    </>
  ),
  marker: (
    <>
      <Polygon points="0,-9 9,0 0,9 -9,0" fill={getPitchColor(200)} />
      <Polygon points="0,-14 14,0 0,14 -14,0" {...RING_PROPS} />
    </>
  ),
};

export function LegendArtwork({ topic }: { topic: LegendTopic }): ReactElement {
  return (
    <Svg aria-hidden width={44} height={44} viewBox="-22 -22 44 44">
      {SHAPES[topic]}
    </Svg>
  );
}
