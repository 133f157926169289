import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../hooks/app-context';
import { useAnnouncement } from '../hooks/use-announcement';
import type { ToastTone } from '../stores/toast-store';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const TONE_ICONS = {
  info: { name: 'info', color: 'bodyText' },
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastProps {
  message: string;
  tone: ToastTone;
  onDismiss: () => void;
}

function Toast({ message, tone, onDismiss }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  // The right inset leaves the header's play button uncovered.
  return (
    <View
      role="alert"
      className="absolute left-3 right-[66px] max-w-[520px]"
      style={{ top: insets.top }}
    >
      <Touchable
        onPress={onDismiss}
        className="min-h-[50px] flex-row items-center gap-3 rounded-card border border-track bg-controlBackground px-3.5 py-2"
      >
        <Icon {...TONE_ICONS[tone]} />
        <AppText size="detail" className="flex-1">
          {message}
        </AppText>
      </Touchable>
    </View>
  );
}

/**
 * Shows the toast while its route is focused. Each root route has a host, because iOS presents a
 * sheet above every view of the routes below it.
 */
export function ToastHost(): ReactElement | null {
  const { toast, dismissToast } = useStore(useStores().toastStore);
  const isFocused = useIsFocused();
  return toast && isFocused ? <Toast {...toast} onDismiss={dismissToast} /> : null;
}
