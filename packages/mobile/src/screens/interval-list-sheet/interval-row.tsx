import {
  createRatioDegree,
  findDegreeIndex,
  getDotRadius,
  isWithinPeriod,
  type IntervalPoint,
} from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon, type IconName } from '../../components/icon';
import { PitchDot } from '../../components/pitch-dot';
import { Touchable } from '../../components/touchable';
import { formatIntervalName, formatSpokenInterval } from '../../formatting/interval-name';
import { formatCentsWithUnit, formatRatio } from '../../formatting/numbers';
import type { IntervalActions } from '../../hooks/use-interval-actions';
import { useStudio } from '../../hooks/use-studio';

/** A row's dot relative to the same dot on the canvas. */
const DOT_SCALE = 0.65;

interface IntervalRowProps {
  point: IntervalPoint;
  actions: IntervalActions;
}

function getStateIcon(isSelected: boolean, canAdd: boolean): IconName {
  if (isSelected) return 'check';
  return canAdd ? 'plus' : 'slash';
}

export const IntervalRow = memo(function IntervalRow({
  point,
  actions,
}: IntervalRowProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const isSelected = useStudio((data) => findDegreeIndex(data.draft, point.cents) >= 0);
  const canAdd = useStudio((data) => isWithinPeriod(data.draft, point.cents));
  const degree = createRatioDegree(point.ratioNum, point.ratioDen);
  const name = formatIntervalName(degree);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[formatSpokenInterval(degree), name].filter(Boolean).join(', ')}
      accessibilityHint={t('intervalList.rowHint')}
      onPress={() => actions.toggleInterval(degree)}
      onLongPress={() => actions.holdInterval(degree)}
      onPressOut={actions.releaseInterval}
      className="min-h-[54px] flex-row items-center gap-3 border-b border-divider px-4 py-1.5"
    >
      <View className="w-8 items-center">
        <PitchDot cents={point.cents} size={2 * DOT_SCALE * getDotRadius(point.complexity)} />
      </View>
      <View className="flex-1">
        <AppText weight="medium">{formatRatio(degree)}</AppText>
        {name !== null && (
          <AppText size="detail" color="detailText">
            {name}
          </AppText>
        )}
      </View>
      <AppText isTabular>{formatCentsWithUnit(point.cents)}</AppText>
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${isSelected ? 'bg-accent' : 'bg-controlBackground'}`}
      >
        <Icon
          name={getStateIcon(isSelected, canAdd)}
          size={15}
          color={isSelected ? 'onAccent' : 'detailText'}
        />
      </View>
    </Touchable>
  );
});
