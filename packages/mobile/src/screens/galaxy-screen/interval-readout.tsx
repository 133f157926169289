import type { Degree } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { formatIntervalName } from '../../formatting/interval-name';
import { formatCentsWithUnit, formatRatio } from '../../formatting/numbers';

/** The ratio, cents and name of the last touched dot. Touches pass through it to the canvas. */
export function IntervalReadout({ degree }: { degree: Degree }): ReactElement {
  const title = [formatRatio(degree), formatCentsWithUnit(degree.cents)]
    .filter(Boolean)
    .join(' · ');
  const name = formatIntervalName(degree);
  return (
    <View style={{ pointerEvents: 'none' }} className="absolute left-2 right-24 top-2 items-start">
      <View accessible className="max-w-full rounded-key bg-screenBackground/80 px-2 py-1">
        <AppText size="heading" weight="semibold" color="accent" numberOfLines={1}>
          {title}
        </AppText>
        {name !== null && (
          <AppText size="detail" color="detailText" numberOfLines={1}>
            {name}
          </AppText>
        )}
      </View>
    </View>
  );
}
