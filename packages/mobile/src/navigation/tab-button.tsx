import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/app-text';
import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { TAB_ICONS, type TabName } from '../theme/tab-icons';

interface TabButtonProps {
  tabName: TabName;
  routeIndex: number;
  isSelected: boolean;
  onSelect: (routeIndex: number) => void;
}

export const TabButton = memo(function TabButton({
  tabName,
  routeIndex,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${tabName}`);
  const color = isSelected ? 'accent' : 'captionText';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(routeIndex)}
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
        {label}
      </AppText>
      <View className={`h-1 w-1 rounded-full ${isSelected ? 'bg-accent' : 'bg-transparent'}`} />
    </Touchable>
  );
});
