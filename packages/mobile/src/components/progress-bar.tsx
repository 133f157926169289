import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <AppText size="detail" color="detailText" numberOfLines={1} className="shrink">
          {label}
        </AppText>
        <AppText size="detail" weight="medium" isTabular>
          {`${percent}%`}
        </AppText>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-track">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
