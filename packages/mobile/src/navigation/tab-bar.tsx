import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '../hooks/use-is-keyboard-visible';
import { useStableCallback } from '../hooks/use-stable-callback';
import type { TabName } from '../theme/tab-icons';
import { TabButton } from './tab-button';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const selectTab = useStableCallback((routeIndex: number) => {
    const route = state.routes[routeIndex];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeIndex !== state.index && !event.defaultPrevented) navigation.navigate(route.name);
  });
  if (useIsKeyboardVisible()) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-barBackground"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {state.routes.map((route, routeIndex) => (
        <TabButton
          key={route.key}
          tabName={route.name as TabName}
          routeIndex={routeIndex}
          isSelected={routeIndex === state.index}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}
