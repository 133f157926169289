import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { getPitchColor } from '../../../theme/pitch-color';
import { COLORS } from '../../../theme/tokens';
import { CENTER_X, CENTER_Y, Label, PitchDot, RAST_CENTS } from './shapes';

const LEVEL_BAR_HEIGHTS = [34, 72, 52, 86, 44, 26, 10];

const FINGERTIPS = [
  { x: 42, y: 98 },
  { x: 84, y: 54 },
  { x: 136, y: 38 },
  { x: 188, y: 50 },
  { x: 230, y: 84 },
];

export function SoundDrawing(): ReactElement {
  return (
    <G transform={`translate(${CENTER_X} ${CENTER_Y})`} strokeLinecap="round">
      {LEVEL_BAR_HEIGHTS.map((height, barIndex) => {
        const x = 52 + 14 * barIndex;
        return (
          <Path
            key={barIndex}
            d={`M${-x} ${-height / 2}v${height}M${x} ${-height / 2}v${height}`}
            stroke={getPitchColor(RAST_CENTS[barIndex])}
            strokeWidth={6}
          />
        );
      })}
      <Rect
        x={-30}
        y={-58}
        width={60}
        height={116}
        rx={13}
        fill={COLORS.controlBackground}
        stroke={COLORS.track}
        strokeWidth={2}
      />
      <Path d="M-7 -49h14M-10 51h20" stroke={COLORS.track} strokeWidth={3} />
      <Path d="M-34 -38v5M-34 -24v12M-34 -6v12" stroke={COLORS.accent} strokeWidth={3} />
      <Path
        d="M-14 -5h6l8 -7v24l-8 -7h-6zM6 -5a7 7 0 0 1 0 10M11 -10a14 14 0 0 1 0 20"
        fill="none"
        stroke={COLORS.bodyText}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function MultiTouchDrawing(): ReactElement {
  return (
    <>
      {FINGERTIPS.map((position, fingerIndex) => (
        <Fragment key={fingerIndex}>
          <PitchDot {...position} cents={RAST_CENTS[fingerIndex]} radius={14} />
          <Label {...position} text={fingerIndex + 1} fontSize={15} color={COLORS.onAccent} />
        </Fragment>
      ))}
      <G transform="translate(284 102)" stroke={COLORS.captionText} strokeWidth={1.5}>
        <Circle r={17} fill="none" strokeDasharray="3 4" />
        <Path d="M-5 -5l10 10M5 -5l-10 10" strokeLinecap="round" />
      </G>
    </>
  );
}

export function ControlHelpDrawing(): ReactElement {
  const { t } = useTranslation('keyboard');
  return (
    <G strokeLinecap="round">
      <G fill={COLORS.controlBackground} stroke={COLORS.track}>
        <Rect x={60} y={12} width={200} height={46} rx={14} />
        <Rect x={108} y={80} width={104} height={38} rx={19} />
      </G>
      <G fill="none" stroke={COLORS.bodyText} strokeWidth={1.5}>
        <Circle cx={83} cy={35} r={9} />
        <Path d="M83 35v4M83 31v0.1" />
      </G>
      <Path d="M106 28h134M106 42h88" stroke={COLORS.track} strokeWidth={6} />
      <Label x={CENTER_X} y={99} text={t('drone.label')} fontSize={14} color={COLORS.bodyText} />
      <PitchDot x={205} y={111} cents={RAST_CENTS[4]} radius={11} />
    </G>
  );
}
