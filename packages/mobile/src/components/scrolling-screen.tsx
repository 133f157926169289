import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenHeader } from './screen-header';
import { SectionLabel } from './section-label';

const COLUMN_CLASSES = 'w-full max-w-[640px] self-center px-4';

interface ScreenSectionProps {
  title: string;
  children: ReactNode;
}

interface ScrollingScreenProps extends ScreenSectionProps {
  /** Stays visible above the scrolling content. */
  toolbar?: ReactElement;
  /** Changing it returns the content to the top. */
  contentKey?: string;
}

/** A Library stack screen whose content scrolls in one column, centred on tablets. */
export function ScrollingScreen({
  title,
  toolbar,
  contentKey,
  children,
}: ScrollingScreenProps): ReactElement {
  return (
    <View className="flex-1">
      <ScreenHeader title={title} />
      {toolbar && <View className={`pb-2 ${COLUMN_CLASSES}`}>{toolbar}</View>}
      <ScrollView
        key={contentKey}
        tabIndex={0}
        contentContainerClassName={`gap-6 pb-8 pt-2 ${COLUMN_CLASSES}`}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ScreenSection({ title, children }: ScreenSectionProps): ReactElement {
  return (
    <View className="gap-3">
      <SectionLabel label={title} />
      {children}
    </View>
  );
}
