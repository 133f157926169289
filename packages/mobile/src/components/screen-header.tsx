import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { BackButton } from './back-button';

interface ScreenHeaderProps {
  title: string;
  /** Buttons at the right end. */
  children?: ReactNode;
}

/** The back button and title of a screen pushed onto the Library stack. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  return (
    <View className="w-full max-w-[640px] flex-row items-center gap-3 self-center px-4 py-2.5">
      <BackButton />
      <AppText role="heading" size="heading" weight="display" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
