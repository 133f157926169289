import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <AppText
        role="heading"
        size="caption"
        weight="semibold"
        color="captionText"
        className="shrink uppercase tracking-[1.5px]"
      >
        {label}
      </AppText>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}
