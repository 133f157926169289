import { DEFAULT_FX } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateSettings } from '../../hooks/use-studio';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Touchable } from '../touchable';

export function FxDrawerHeader({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('fx');
  const updateSettings = useUpdateSettings();
  return (
    <View className="h-12 flex-row items-center gap-2">
      <Icon name="sliders" size={16} />
      <AppText role="heading" weight="semibold" className="flex-1">
        {t('title')}
      </AppText>
      <Touchable
        aria-label={t('resetLabel')}
        onPress={() => updateSettings({ fx: DEFAULT_FX })}
        className="h-11 justify-center px-2"
      >
        <AppText size="detail" weight="medium" color="detailText">
          {t('reset')}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-down"
        label={t('close')}
        variant="plain"
        onPress={onClose}
        className="-mr-2.5"
      />
    </View>
  );
}
