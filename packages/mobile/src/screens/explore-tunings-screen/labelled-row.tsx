import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';

interface LabelledRowProps {
  /** Only visual: the control has its own accessible name. */
  label: string;
  /** A control that includes its side margins. */
  children: ReactNode;
}

export function LabelledRow({ label, children }: LabelledRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pl-4">
      <AppText aria-hidden weight="medium" className="min-w-[44px]">
        {label}
      </AppText>
      <View className="flex-1">{children}</View>
    </View>
  );
}
