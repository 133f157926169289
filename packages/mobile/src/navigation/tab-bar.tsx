import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/app-text';
import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { useIsKeyboardVisible } from '../hooks/use-is-keyboard-visible';
import { TAB_ICONS, type TabName } from '../theme/tab-icons';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  if (useIsKeyboardVisible()) return null;

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-barBackground"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {state.routes.map((route, routeIndex) => {
        const tabName = route.name as TabName;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accent' : 'captionText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${tabName}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            className="grow items-center gap-0.5 pt-2"
          >
            <Icon name={TAB_ICONS[tabName]} size={20} color={color} />
            <AppText
              size="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              className="min-w-[48px] px-0.5 text-center"
            >
              {t(`tabs.${tabName}`)}
            </AppText>
            <View
              className={`h-1 w-1 rounded-full ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
