import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { GALAXY_GESTURES } from './galaxy-gestures';

export function FirstUseHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('galaxy');
  return (
    <Card className="mx-4 mt-3 flex-row items-start self-start pl-3">
      <View className="shrink gap-0.5 py-2">
        {GALAXY_GESTURES.map(({ gestureName, icon }) => (
          <View key={gestureName} className="flex-row items-center gap-2">
            <Icon name={icon} size={13} color="detailText" />
            <AppText size="detail" className="shrink">
              {t(`gestures.${gestureName}.hint`)}
            </AppText>
          </View>
        ))}
      </View>
      <IconButton icon="x" variant="plain" label={t('dismissHint')} onPress={onDismiss} />
    </Card>
  );
}
