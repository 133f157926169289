import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { useSetting } from '../../hooks/use-studio';

export function WavDescription(): ReactElement {
  const { t } = useTranslation(['export', 'keyboard']);
  const sound = useSetting('sound');
  return (
    <View className="flex-row items-center gap-3.5 rounded-card border border-divider p-3.5">
      <Icon name="headphones" size={20} />
      <View className="flex-1 gap-0.5">
        <AppText weight="medium">
          {t('wavTitle', { soundName: t(`keyboard:sound.${sound}`) })}
        </AppText>
        <AppText size="detail" color="detailText">
          {t('wavDescription')}
        </AppText>
      </View>
    </View>
  );
}
