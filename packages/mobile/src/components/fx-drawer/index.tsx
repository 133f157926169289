import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '../../theme/tokens';
import { FxDrawerHeader } from './fx-drawer-header';
import { FxPad } from './fx-pad';
import { useAndroidBackButton } from './use-android-back-button';

const ENTRY_OFFSET = 40;

const PLACEMENT_STYLES = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0, height: '80%', maxHeight: 640 },
  inline: { height: '58%', minHeight: 280 },
});

interface FxDrawerProps {
  /** `overlay` covers the lower part of the screen; `inline` takes its space from its siblings. */
  placement?: keyof typeof PLACEMENT_STYLES;
  onClose: () => void;
}

export function FxDrawer({ placement = 'overlay', onClose }: FxDrawerProps): ReactElement {
  const { t } = useTranslation('fx');
  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_OFFSET }],
  }));

  useEffect(() => entryProgress.set(withTiming(1, { duration: TRANSITION_MS })), [entryProgress]);
  useAndroidBackButton(onClose);

  return (
    <Animated.View style={[PLACEMENT_STYLES[placement], entryStyle]}>
      <View
        role="region"
        aria-label={t('title')}
        collapsable={false}
        onAccessibilityEscape={onClose}
        className="flex-1 rounded-t-sheet bg-panelBackground px-4 pb-3"
      >
        <FxDrawerHeader onClose={onClose} />
        <FxPad padId="filter" />
        <View className="mt-2 flex-1 flex-row gap-2">
          <FxPad padId="reverb" />
          <FxPad padId="delay" />
        </View>
      </View>
    </Animated.View>
  );
}
