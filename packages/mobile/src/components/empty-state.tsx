import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  /** An icon, shown in a circle, or a drawing. */
  artwork: IconName | ReactElement;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ artwork, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 px-6 py-4"
    >
      {typeof artwork === 'string' ? (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-controlBackground">
          <Icon name={artwork} size={26} color="detailText" />
        </View>
      ) : (
        artwork
      )}
      <AppText color="detailText" className="max-w-full text-center">
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}
