import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenHeader } from './screen-header';
import { SectionLabel } from './section-label';

interface TitledProps {
  title: string;
  children: ReactNode;
}

/** A Library stack screen whose content scrolls in one column, centred on tablets. */
export function ScrollingScreen({ title, children }: TitledProps): ReactElement {
  return (
    <View className="flex-1">
      <ScreenHeader title={title} />
      <ScrollView
        tabIndex={0}
        contentContainerClassName="w-full max-w-[640px] gap-6 self-center px-4 pb-8 pt-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ScreenSection({ title, children }: TitledProps): ReactElement {
  return (
    <View className="gap-3">
      <SectionLabel label={title} />
      {children}
    </View>
  );
}
