import { convertRatioToCents, OCTAVE_CENTS } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { getCirclePoint } from '../../theme/circle-point';
import { getPitchColor } from '../../theme/pitch-color';
import { TAB_ICONS } from '../../theme/tab-icons';
import { COLORS } from '../../theme/tokens';

const CIRCLE_RADIUS = 40;
const DOT_CENTS = [4, 5, 6, 7].map((harmonic) => convertRatioToCents(harmonic, 4));

/** A pitch circle with only its root filled in. */
function EmptyPitchCircle(): ReactElement {
  return (
    <Svg aria-hidden width={96} height={96} viewBox="-48 -48 96 96">
      <Circle
        r={CIRCLE_RADIUS}
        fill={COLORS.panelBackground}
        stroke={COLORS.track}
        strokeDasharray="3 4"
      />
      {DOT_CENTS.map((cents) => {
        const { x, y } = getCirclePoint(cents / OCTAVE_CENTS, CIRCLE_RADIUS);
        const color = getPitchColor(cents);
        const fill = cents === 0 ? color : COLORS.screenBackground;
        return <Circle key={cents} cx={x} cy={y} r={5.5} fill={fill} stroke={color} />;
      })}
    </Svg>
  );
}

export function NoSavedScales(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <EmptyState artwork={<EmptyPitchCircle />} message={t('empty.message')}>
      <Button
        variant="primary"
        size="large"
        icon={TAB_ICONS.Galaxy}
        label={t('empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Galaxy' })}
      />
    </EmptyState>
  );
}
