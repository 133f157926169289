import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { usePattern } from '../../hooks/use-pattern';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { HistoryButtons } from './history-buttons';

/** The pattern picker's button and undo, followed by the tab's own `children`. */
export function PatternToolbar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('patterns');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const name = usePattern((pattern) => pattern.name);
  return (
    <View className="flex-row items-center gap-1.5 px-4 py-2">
      <Touchable
        aria-label={t('changePattern', { name })}
        onPress={() => navigation.navigate('PatternPicker')}
        className="min-h-[44px] flex-1 flex-row items-center gap-1"
      >
        <AppText
          size={isNarrowScreen ? 'body' : 'heading'}
          weight="semibold"
          color="accent"
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <HistoryButtons isRedoShown={!isNarrowScreen} />
      {children}
    </View>
  );
}
