import {
  convertRatioToCents,
  listIndices,
  snapCents,
  TEMPERAMENT_IDS,
  type TuningId,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { formatSignedNumber } from '../../../formatting/numbers';
import { getPitchTextColor } from '../../../theme/pitch-color';
import { COLORS } from '../../../theme/tokens';
import { CENTER_X, DRAWING_WIDTH, Label, PitchDot } from './shapes';

const THIRD_CENTS = convertRatioToCents(5, 4);

/** Each ruler shows this many cents on either side of the third, at one unit a cent. */
const HALF_SPAN_CENTS = 95;

function getRulerX(cents: number): number {
  return CENTER_X + cents - THIRD_CENTS;
}

function listVisibleStepCents(tuningId: TuningId): number[] {
  const snappedCents = listIndices(2 * HALF_SPAN_CENTS).map((offsetCents) =>
    snapCents(THIRD_CENTS - HALF_SPAN_CENTS + offsetCents, tuningId),
  );
  return [...new Set(snappedCents)].filter(
    (cents) => Math.abs(cents - THIRD_CENTS) <= HALF_SPAN_CENTS,
  );
}

function TuningRuler({ tuningId, y }: { tuningId: TuningId; y: number }): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const nearestCents = snapCents(THIRD_CENTS, tuningId);
  const ticks = listVisibleStepCents(tuningId).map((cents) => `M${getRulerX(cents)} ${y - 5}v10`);
  return (
    <>
      <Label x={10} y={y} anchor="start" text={t(`common:tuningNames.${tuningId}`)} />
      <Path
        d={`M${CENTER_X - HALF_SPAN_CENTS} ${y}h${2 * HALF_SPAN_CENTS}`}
        stroke={COLORS.track}
      />
      <Path
        d={ticks.join('')}
        stroke={COLORS.captionText}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <PitchDot x={getRulerX(nearestCents)} y={y} cents={nearestCents} />
      <Label
        x={DRAWING_WIDTH - 10}
        y={y}
        anchor="end"
        text={t('cents', { cents: formatSignedNumber(nearestCents - THIRD_CENTS, 1) })}
        color={getPitchTextColor(nearestCents)}
      />
    </>
  );
}

export function TuningsDrawing(): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <>
      <Label x={CENTER_X} y={13} text={t('drawings.pureThird')} color={COLORS.bodyText} />
      <Path d={`M${CENTER_X} 24V136`} stroke={COLORS.detailText} strokeDasharray="2 3" />
      {TEMPERAMENT_IDS.map((tuningId, rowIndex) => (
        <TuningRuler key={tuningId} tuningId={tuningId} y={39 + 21 * rowIndex} />
      ))}
    </>
  );
}
