import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { AudioBanner } from '../components/audio-banner';
import { StorageBanner } from '../components/storage-banner';
import { DeferredPitchProvider } from '../hooks/deferred-pitch-context';
import { AppHeader } from './app-header';

/** The persistent header and banners above the tabs. It shrinks to stay above the keyboard. */
export function TabsLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={{ flex: 1 }}>
      <AppHeader />
      <AudioBanner />
      <StorageBanner />
      <DeferredPitchProvider>{children}</DeferredPitchProvider>
    </KeyboardAvoidingView>
  );
}
